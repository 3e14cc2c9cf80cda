import { existsSync } from 'node:fs';

import sharp from 'sharp';

const GAP = 32;
const BACKGROUND = '#808080';

/** Joins images into one at half their size, with a row for each list whose files exist. */
export async function writeContactSheet(
  pathRows: string[][],
  outputPath: string,
): Promise<void> {
  const rows = pathRows.filter(paths => paths.every(path => existsSync(path)));
  const { data, info } = await sharp(rows.flat(), {
    join: { across: rows[0]?.length, shim: GAP, background: BACKGROUND },
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
  await sharp(data, { raw: info })
    .resize(Math.round(info.width / 2))
    .toFile(outputPath);
}
