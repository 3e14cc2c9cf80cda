import type { Canvas } from '@napi-rs/canvas';
import sharp from 'sharp';

/** Encodes an opaque PNG on the thread pool. `canvas` can be redrawn at once. */
export function encodePng(canvas: Canvas): Promise<Buffer> {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png({ compressionLevel: 3 })
    .toBuffer();
}
