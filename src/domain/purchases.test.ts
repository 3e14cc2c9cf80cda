import {
  computeCircleTotals,
  listPurchases,
  setQuantity,
  togglePurchased,
} from './purchases';

const createItem = fields => ({
  id: 'book',
  circleId: 1,
  title: 'Book',
  isNew: true,
  price: 500,
  format: null,
  ...fields,
});

const createPurchase = fields => ({
  circleId: 1,
  itemId: 'book',
  kind: 'new',
  title: 'Book',
  price: 500,
  format: null,
  quantity: 1,
  isPurchased: false,
  ...fields,
});

describe('listPurchases', () => {
  it('gives a catalog item a quantity of 1', () => {
    expect(listPurchases([createItem()], [])).toEqual([createPurchase()]);
  });

  it('lists new items, then back items, then own items', () => {
    const purchases = listPurchases(
      [createItem({ id: 'old', isNew: false }), createItem({ id: 'fresh' })],
      [createPurchase({ itemId: 'mine', kind: 'own' })],
    );
    expect(purchases.map(({ itemId }) => itemId)).toEqual([
      'fresh',
      'old',
      'mine',
    ]);
  });

  it('keeps the title and price at which an item was bought', () => {
    const [purchase] = listPurchases(
      [createItem({ title: 'Renamed', price: 800 })],
      [createPurchase({ isPurchased: true })],
    );
    expect(purchase).toMatchObject({ title: 'Book', price: 500 });
  });

  it('follows a price change of an item that is not bought yet', () => {
    const [purchase] = listPurchases(
      [createItem({ price: 800 })],
      [createPurchase({ quantity: 2 })],
    );
    expect(purchase).toMatchObject({ price: 800, quantity: 2 });
  });

  it('keeps a purchase that the catalog lacks', () => {
    const stored = [createPurchase({ isPurchased: true })];
    expect(listPurchases([], stored)).toEqual(stored);
  });
});

describe('computeCircleTotals', () => {
  it('counts each catalog item once, whatever its quantity', () => {
    const totals = computeCircleTotals(
      [createItem(), createItem({ id: 'old', isNew: false, price: 300 })],
      [createPurchase({ quantity: 3 })],
    );
    expect(totals).toMatchObject({ newTotal: 500, backTotal: 300 });
  });

  it('counts the whole quantity of a bought item', () => {
    const stored = [createPurchase({ quantity: 2, isPurchased: true })];
    expect(computeCircleTotals([createItem()], stored).purchasedTotal).toBe(
      1000,
    );
  });

  it('leaves a skipped item out of the amount left to buy', () => {
    const stored = [createPurchase({ quantity: 0 })];
    expect(computeCircleTotals([createItem()], stored).unpurchasedTotal).toBe(
      0,
    );
  });
});

it('unticks an item that is skipped', () => {
  expect(
    setQuantity(createPurchase({ isPurchased: true }), 0).isPurchased,
  ).toBe(false);
});

it('buys one of a skipped item that is ticked', () => {
  expect(togglePurchased(createPurchase({ quantity: 0 }))).toMatchObject({
    quantity: 1,
    isPurchased: true,
  });
});
