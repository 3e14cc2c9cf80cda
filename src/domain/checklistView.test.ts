import fc from 'fast-check';
import { COLOR_INDEXES, DEFAULT_FILTER } from './checklist';
import { buildChecklistView, normalizeFilter } from './checklistView';
import { addTotals, createEntryMap } from './detailedEntry';

const DISTRICTS = ['東', '西', '南'];
const anyPrice = fc.integer({ min: 0, max: 3000 });
const anyDay = fc.integer({ min: 1, max: 2 });
const anyColorIndex = fc.constantFrom(...COLOR_INDEXES);
const anyPlan = fc.record({ quantity: fc.nat(3), isPurchased: fc.boolean() });

const anyCircleData = fc.record({
  space: fc.option(
    fc.record({
      day: anyDay,
      blockId: fc.nat(5),
      spaceNo: fc.integer({ min: 1, max: 20 }),
      side: fc.constantFrom('a', 'b'),
    }),
  ),
  colorIndex: fc.option(anyColorIndex),
  visited: fc.boolean(),
  isPinned: fc.boolean(),
  items: fc.array(
    fc.record({
      price: anyPrice,
      isNew: fc.boolean(),
      plan: fc.option(anyPlan),
    }),
    { maxLength: 3 },
  ),
  ownItems: fc.array(fc.record({ price: anyPrice, plan: anyPlan }), {
    maxLength: 2,
  }),
});

const anyCircles = fc
  .array(anyCircleData, { maxLength: 40, size: 'max' })
  .map(circles =>
    circles.map((circle, id) => ({
      ...circle,
      id,
      day: circle.space?.day,
      district: circle.space ? DISTRICTS[circle.space.blockId >> 1] : undefined,
    })),
  );

const anyFilter = fc.record({
  day: fc.option(anyDay, { freq: 2 }),
  district: fc.option(fc.constantFrom(...DISTRICTS), { freq: 2 }),
  colorIndexes: fc.oneof(fc.constant([]), fc.uniqueArray(anyColorIndex)),
  hideVisited: fc.boolean(),
});

function createEntry({
  id,
  space,
  district,
  colorIndex,
  visited,
  items,
  ownItems,
}) {
  return addTotals({
    circleId: id,
    circle: space && { ...space, id, district, hall: '1' },
    colorIndex,
    visited,
    items: items.map(({ price, isNew }, index) => ({
      id: `item-${index}`,
      price,
      isNew,
    })),
    purchases: [
      ...items.flatMap(({ price, plan }, index) =>
        plan ? [{ itemId: `item-${index}`, kind: 'new', price, ...plan }] : [],
      ),
      ...ownItems.map(({ price, plan }, index) => ({
        itemId: `own-${index}`,
        kind: 'own',
        price,
        ...plan,
      })),
    ],
  });
}

function buildView(circles, filter) {
  const entries = createEntryMap(circles.map(createEntry));
  return buildChecklistView(
    entries.values(),
    filter,
    id => circles[id].isPinned,
  );
}

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const filterByLocation = (circles, { day, district }) =>
  circles
    .filter(circle => day === null || circle.day === day)
    .filter(circle => district === null || circle.district === district);

const filterNaively = (circles, filter) =>
  filterByLocation(circles, filter)
    .filter(({ colorIndex }) => colorIndex !== null)
    .filter(
      ({ colorIndex }) =>
        filter.colorIndexes.length === 0 ||
        filter.colorIndexes.includes(colorIndex),
    );

const sumPlans = (circles, isPurchased) =>
  sumValues(
    circles
      .flatMap(circle => [...circle.items, ...circle.ownItems])
      .filter(({ plan }) => (plan?.isPurchased ?? false) === isPurchased)
      .map(({ price, plan }) => price * (plan?.quantity ?? 1)),
  );

const getSortKey = ({ id, space }) =>
  (space ? [space.day, space.blockId, space.spaceNo, space.side, id] : [9, id])
    .map(part => String(part).padStart(3, '0'))
    .join('');

const assertProperty = check =>
  fc.assert(fc.property(anyCircles, anyFilter, check), {
    seed: 101,
    numRuns: 300,
  });

describe('buildChecklistView equals a naive reference in', () => {
  it('its rows and their venue order', () => {
    assertProperty((circles, filter) => {
      const expectedIds = filterNaively(circles, filter)
        .filter(
          circle => !filter.hideVisited || !circle.visited || circle.isPinned,
        )
        .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1))
        .map(circle => circle.id);
      const groups = [...buildView(circles, filter).groups.values()];
      expect(groups.flatMap(group => group.circleIds)).toEqual(expectedIds);
    });
  });

  it('its totals', () => {
    assertProperty((circles, filter) => {
      const matches = filterNaively(circles, filter);
      const items = matches.flatMap(circle => circle.items);
      const sumPrices = isNew =>
        sumValues(
          items.filter(item => item.isNew === isNew).map(item => item.price),
        );
      const buyers =
        filter.colorIndexes.length === 0
          ? filterByLocation(circles, filter)
          : matches;
      expect(buildView(circles, filter).totals).toEqual({
        circleCount: matches.length,
        visitedCount: matches.filter(circle => circle.visited).length,
        unpricedCount: matches.filter(circle => circle.items.length === 0)
          .length,
        newTotal: sumPrices(true),
        backTotal: sumPrices(false),
        purchasedTotal: sumPlans(buyers, true),
        leftToBuyTotal: sumPlans(
          matches.filter(circle => !circle.visited),
          false,
        ),
      });
    });
  });

  it('its district counts', () => {
    assertProperty((circles, filter) => {
      const { districtCounts } = buildView(circles, filter);
      expect(
        DISTRICTS.map(district => districtCounts.get(district) ?? 0),
      ).toEqual(
        DISTRICTS.map(
          district => filterNaively(circles, { ...filter, district }).length,
        ),
      );
    });
  });

  it('the progress of each hall', () => {
    assertProperty((circles, filter) => {
      for (const { area, circleCount, visitedCount } of buildView(
        circles,
        filter,
      ).groups.values()) {
        const inHall = filterNaively(circles, filter).filter(
          circle =>
            circle.day === area?.day && circle.district === area?.district,
        );
        expect([circleCount, visitedCount]).toEqual([
          inHall.length,
          inHall.filter(circle => circle.visited).length,
        ]);
      }
    });
  });

  it('its unvisited count, which ignores the filter', () => {
    assertProperty((circles, filter) => {
      expect(buildView(circles, filter).unvisitedCount).toBe(
        filterNaively(circles, DEFAULT_FILTER).filter(circle => !circle.visited)
          .length,
      );
    });
  });
});

describe('normalizeFilter', () => {
  const areas = [{ day: 1, district: '東' }];

  it('keeps a day and a district that the edition has', () => {
    const filter = { ...DEFAULT_FILTER, day: 1, district: '東' };
    expect(normalizeFilter(filter, areas)).toEqual(filter);
  });

  it('resets a day and a district that the edition lacks', () => {
    const filter = { ...DEFAULT_FILTER, day: 3, district: '南' };
    expect(normalizeFilter(filter, areas)).toEqual(DEFAULT_FILTER);
  });
});
