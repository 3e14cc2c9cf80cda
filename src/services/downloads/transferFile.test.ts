import { getNextChunkBytes } from './transferFile';

const MIB = 1024 * 1024;

it.each([
  ['doubles on a fast connection', MIB, 10, 2 * MIB],
  ['stays at the target duration', MIB, 1500, MIB],
  ['shrinks on a slow connection', MIB, 3000, MIB / 2],
  ['is at most 4 MiB', 4 * MIB, 0, 4 * MIB],
  ['is at least 256 KiB', MIB, 60_000, MIB / 4],
])('the chunk size %s', (_, chunkBytes, elapsedMs, expected) => {
  expect(getNextChunkBytes(chunkBytes, elapsedMs)).toBe(expected);
});
