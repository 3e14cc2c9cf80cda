import type { Item } from './catalog';

export const MAX_QUANTITY = 99;

/** In display order. An 'own' item is one that the user added. */
const ITEM_KINDS = ['new', 'back', 'own'] as const;
type ItemKind = (typeof ITEM_KINDS)[number];

/** The user's quantity and bought tick for one item, with a copy of that item. */
export interface Purchase {
  circleId: number;
  itemId: string;
  kind: ItemKind;
  title: string;
  price: number;
  format: string | null;
  /** 0 skips the item. */
  quantity: number;
  isPurchased: boolean;
}

/** One circle's amounts in yen. */
export interface CircleTotals {
  hasCatalogItems: boolean;
  /** Each new catalog item once. */
  newTotal: number;
  /** Each back-catalog item once. */
  backTotal: number;
  /** Each own item once. */
  ownTotal: number;
  purchasedTotal: number;
  unpurchasedTotal: number;
}

function resolvePurchase(item: Item, stored: Purchase | undefined): Purchase {
  if (stored?.isPurchased) {
    return stored;
  }
  return {
    circleId: item.circleId,
    itemId: item.id,
    kind: item.isNew ? 'new' : 'back',
    title: item.title,
    price: item.price,
    format: item.format,
    quantity: stored?.quantity ?? 1,
    isPurchased: false,
  };
}

/**
 * Combines a circle's catalog items with its stored purchases, new items first.
 * A bought item keeps its stored title and price, and any other follows the catalog.
 * Stored purchases that the catalog lacks stay in the list.
 */
export function listPurchases(items: Item[], stored: Purchase[]): Purchase[] {
  const purchases = [
    ...items.map(item =>
      resolvePurchase(
        item,
        stored.find(purchase => purchase.itemId === item.id),
      ),
    ),
    ...stored.filter(({ itemId }) => !items.some(item => item.id === itemId)),
  ];
  return purchases.sort(
    (a, b) => ITEM_KINDS.indexOf(a.kind) - ITEM_KINDS.indexOf(b.kind),
  );
}

export function computeCircleTotals(
  items: Item[],
  stored: Purchase[],
): CircleTotals {
  const totals = {
    hasCatalogItems: items.length > 0,
    newTotal: 0,
    backTotal: 0,
    ownTotal: 0,
    purchasedTotal: 0,
    unpurchasedTotal: 0,
  };
  for (const item of items) {
    totals[item.isNew ? 'newTotal' : 'backTotal'] += item.price;
  }
  for (const purchase of listPurchases(items, stored)) {
    totals[purchase.isPurchased ? 'purchasedTotal' : 'unpurchasedTotal'] +=
      purchase.price * purchase.quantity;
    if (purchase.kind === 'own') {
      totals.ownTotal += purchase.price;
    }
  }
  return totals;
}

/** A bought item has a quantity of at least 1, so skipping an item unticks it. */
export function setQuantity(purchase: Purchase, quantity: number): Purchase {
  return {
    ...purchase,
    quantity,
    isPurchased: purchase.isPurchased && quantity > 0,
  };
}

/** Ticking a skipped item buys one. */
export function togglePurchased(purchase: Purchase): Purchase {
  return {
    ...purchase,
    quantity: Math.max(purchase.quantity, 1),
    isPurchased: !purchase.isPurchased,
  };
}
