import type { ChecklistScope } from '@/domain/checklist';
import type { Purchase } from '@/domain/purchases';
import type { SqlExecutor } from '@/platform/types';

type PurchaseRow = Omit<Purchase, 'title' | 'isPurchased'> & {
  titleJson: string;
  isPurchased: number;
};

const COLUMNS =
  'circleId, itemId, kind, titleJson, price, format, quantity, isPurchased';

/** Returns purchases in the order in which they were first saved. */
export async function findPurchases(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
): Promise<Purchase[]> {
  const rows = await executor.execute<PurchaseRow>(
    `SELECT ${COLUMNS} FROM purchases WHERE userId = ? AND editionId = ? ORDER BY position`,
    [userId, editionId],
  );
  return rows.map(({ titleJson, isPurchased, ...row }) => ({
    ...row,
    title: JSON.parse(titleJson) as string,
    isPurchased: isPurchased === 1,
  }));
}

export async function savePurchase(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  purchase: Purchase,
): Promise<void> {
  await executor.execute(
    `INSERT INTO purchases (userId, editionId, ${COLUMNS})
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       kind = excluded.kind, titleJson = excluded.titleJson, price = excluded.price,
       format = excluded.format, quantity = excluded.quantity, isPurchased = excluded.isPurchased`,
    [
      userId,
      editionId,
      purchase.circleId,
      purchase.itemId,
      purchase.kind,
      JSON.stringify(purchase.title),
      purchase.price,
      purchase.format,
      purchase.quantity,
      Number(purchase.isPurchased),
    ],
  );
}

export async function deletePurchase(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  { circleId, itemId }: Purchase,
): Promise<void> {
  await executor.execute(
    'DELETE FROM purchases WHERE userId = ? AND editionId = ? AND circleId = ? AND itemId = ?',
    [userId, editionId, circleId, itemId],
  );
}
