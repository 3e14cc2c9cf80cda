import { unzipSync } from 'fflate';

import { createFixtureEdition } from './fixtureEdition';

const readManifest = archive =>
  JSON.parse(
    Buffer.from(unzipSync(archive.content)['manifest.json']).toString(),
  );

it('sorts described circles into venue order', () => {
  const { circles, areas, blocks } = createFixtureEdition({
    circles: [
      { id: 1, day: 2 },
      { id: 2, block: 'a' },
      { id: 3, spaceNo: 5, side: 'b' },
      { id: 4, spaceNo: 5 },
    ],
  });

  expect(circles.map(circle => circle.id)).toEqual([4, 3, 2, 1]);
  expect(areas.map(area => `${area.day} ${area.district}${area.hall}`)).toEqual(
    ['1 東7', '1 南1-2', '2 東7'],
  );
  expect(blocks.map(block => block.code)).toEqual(['A', 'a', 'A']);
});

it('names the space of a described circle that the venue lacks', () => {
  expect(() =>
    createFixtureEdition({ circles: [{ id: 1, block: 'Z' }] }),
  ).toThrow('block=Z, spaceNo=1');
});

it('removes a circle with its items', () => {
  const { circles, items } = createFixtureEdition({
    circles: [
      { id: 1, items: [{}] },
      { id: 2, items: [{ price: 300 }] },
    ],
    removedCircleIds: [1],
  });

  expect(circles).toMatchObject([{ id: 2 }]);
  expect(items).toMatchObject([{ circleId: 2, price: 300 }]);
});

it('changes only the data version for a supplementSuffix', () => {
  const before = createFixtureEdition().archives;

  const after = createFixtureEdition({ supplementSuffix: '!' }).archives;

  expect(after.data.info.version).not.toBe(before.data.info.version);
  expect([after.cuts.info, after.items.info]).toEqual([
    before.cuts.info,
    before.items.info,
  ]);
});

it('writes formatVersion to every manifest', () => {
  const { archives } = createFixtureEdition({ formatVersion: 2 });

  expect(
    Object.values(archives).map(archive => readManifest(archive).formatVersion),
  ).toEqual([2, 2, 2]);
});

it('enlarges the cuts archive by cutPaddingSize for each cut', () => {
  const circles = [{ id: 1 }, { id: 2 }, { id: 3, hasCut: false }];
  const { size } = createFixtureEdition({ circles }).archives.cuts.info;

  const { archives } = createFixtureEdition({ circles, cutPaddingSize: 1000 });

  expect(archives.cuts.info.size).toBe(size + 2000);
});

it('zips the files as editFiles leaves them', () => {
  const { archives } = createFixtureEdition({
    circles: [{ id: 1 }],
    editFiles: files => delete files['circles/0.json'],
  });

  expect(Object.keys(unzipSync(archives.data.content))).toEqual([
    'manifest.json',
    'maps/1.png',
  ]);
});
