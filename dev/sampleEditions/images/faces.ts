// The faces are DiceBear's "Lorelei" style, by Lisa Wischofsky (CC0 1.0).
import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import { loadImage, type Image } from '@napi-rs/canvas';

const HAIR_COLORS = [
  ...['3b2a20', 'e58b9b', '24386b', 'c98a3d', '26242b', '7d62b8', '3f9184'],
  ...['b8402e', '6b4630', 'e9c46a', '5b8fd0', 'b9bdc9', 'e2763c', '8a3556'],
];
const SKIN_COLORS = ['fff3e8', 'fff3e8', 'ffeadb', 'fbdfc8', 'efc7a4'];

/** Renders face number `faceIndex` on a transparent square of `size` pixels. */
export function renderFace(faceIndex: number, size: number): Promise<Image> {
  const avatar = createAvatar(lorelei, {
    seed: `face ${faceIndex}`,
    size,
    flip: faceIndex % 3 === 2,
    hairColor: [HAIR_COLORS[faceIndex % HAIR_COLORS.length] ?? '000000'],
    skinColor: SKIN_COLORS,
    mouth: [
      'happy01',
      'happy02',
      'happy03',
      'happy04',
      'happy05',
      'happy06',
      'happy07',
      'happy08',
      'happy09',
      'happy10',
      'happy11',
      'happy12',
    ],
    beardProbability: 0,
    glassesProbability: 14,
    hairAccessoriesProbability: 8,
    hairAccessoriesColor: ['ffffff'],
  });
  return loadImage(Buffer.from(avatar.toString()));
}
