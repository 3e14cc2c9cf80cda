import { createSampleEdition, REAL_CIRCLE_COUNT } from './edition';
import { getMapName } from './hallNames';
import { TABLE_SIZE } from './venue';

const edition = createSampleEdition();
const realEdition = createSampleEdition({ circleCount: REAL_CIRCLE_COUNT });

const listTables = hall => hall.blocks.flatMap(block => block.tables);
const formatSpace = ({ space, side }) =>
  `${space.day} ${space.block.code}-${space.table.spaceNo}${side}`;

describe('generation', () => {
  it('repeats an edition for the same seed', () => {
    const options = { circleCount: 100, seed: 5 };

    expect(createSampleEdition(options)).toEqual(createSampleEdition(options));
  });

  it('invents other circles for another seed', () => {
    const other = createSampleEdition({ seed: 2 });

    expect(other.circles[100].name).not.toBe(edition.circles[100].name);
  });

  it.each([1, 25, 777, 19_000, 35_000])(
    'gives each of %d circles its own ID and space',
    circleCount => {
      const { circles } = createSampleEdition({ circleCount });

      expect(new Set(circles.map(circle => circle.id)).size).toBe(circleCount);
      expect(new Set(circles.map(formatSpace)).size).toBe(circleCount);
    },
  );

  it.each([0, 1.5, 230_001])('refuses circleCount=%d', circleCount => {
    expect(() => createSampleEdition({ circleCount })).toThrow(
      `circleCount is ${circleCount}`,
    );
  });

  it("reuses E101's circle IDs for other circles in the four days of E100", () => {
    const { circles } = createSampleEdition({ editionNumber: 100 });

    expect(circles[0].id).toBe(edition.circles[0].id);
    expect(circles[0].name).not.toBe(edition.circles[0].name);
    expect(new Set(circles.map(circle => circle.space.day))).toEqual(
      new Set([1, 2, 3, 4]),
    );
  });
});

describe('venue', () => {
  it('opens on blocks A and B of East 7', () => {
    const codes = new Set(
      edition.circles.map(circle => circle.space.block.code),
    );

    expect(edition.halls.map(getMapName)).toEqual([
      '東7',
      '東123',
      '西12',
      '南12',
    ]);
    expect([...codes].slice(0, 2)).toEqual(['Ａ', 'Ｂ']);
  });

  it('numbers an island up its right column and down its left', () => {
    const { tables } = edition.halls[0].blocks[0];

    expect([tables[0], tables[15], tables[16], tables[31]]).toEqual([
      { spaceNo: 1, x: 212, y: 824, layout: 2 },
      { spaceNo: 16, x: 212, y: 152, layout: 2 },
      { spaceNo: 17, x: 172, y: 152, layout: 4 },
      { spaceNo: 32, x: 172, y: 824, layout: 4 },
    ]);
  });

  it('uses all four table layouts', () => {
    const layouts = edition.circles.map(circle => circle.space.table.layout);

    expect(new Set(layouts)).toEqual(new Set([1, 2, 3, 4]));
  });

  it('keeps tables apart and inside their hall', () => {
    const misplacedTables = [...edition.halls, ...realEdition.halls].flatMap(
      hall =>
        listTables(hall).filter(
          ({ x, y }, index, tables) =>
            Math.min(
              x,
              y,
              hall.width - x - TABLE_SIZE,
              hall.height - y - TABLE_SIZE,
            ) < 0 ||
            tables
              .slice(0, index)
              .some(
                other =>
                  Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) <
                  TABLE_SIZE,
              ),
        ),
    );

    expect(misplacedTables).toEqual([]);
  });

  it('has the real venue at the real size', () => {
    const largestHall = realEdition.halls[1];

    expect(realEdition.halls.flatMap(hall => hall.blocks)).toHaveLength(115);
    expect([largestHall.width, largestHall.height]).toEqual([4680, 1680]);
    expect(listTables(largestHall)).toHaveLength(2678);
  });
});

describe('gaps of the real catalog', () => {
  it('leaves one block out on the last day', () => {
    const days = edition.circles
      .filter(circle => circle.space.block.code === 'ｂ')
      .map(circle => circle.space.day);

    expect(new Set(days)).toEqual(new Set([1]));
  });

  it('skips space numbers', () => {
    const steps = edition.circles
      .slice(1)
      .map(
        (circle, index) =>
          circle.space.table.spaceNo -
          edition.circles[index].space.table.spaceNo,
      );

    expect(steps).toContain(2);
  });

  it('gives about 15% of the tables to one circle', () => {
    const { circles } = realEdition;
    const wholeTables = circles.filter(
      (circle, index) =>
        circle.side === 'b' && circle.name === circles[index - 1].name,
    );

    expect(wholeTables.length / (circles.length / 2)).toBeCloseTo(0.15, 1);
  });

  it.each([
    'nameReading',
    'author',
    'publication',
    'supplement',
    'webUrl',
    'cutSeed',
  ])('has a circle without %s', field => {
    expect(edition.circles.map(circle => circle[field])).toContain(null);
  });

  it('has circles without a space', () => {
    expect(edition.unplacedCircles).toHaveLength(60);
  });
});
