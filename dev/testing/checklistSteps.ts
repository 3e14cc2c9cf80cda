import assert from 'node:assert/strict';
import { findCircle } from '@/database/catalog/circles';
import {
  createReference,
  type CircleReference,
  type ColorIndex,
} from '@/domain/checklist';
import type { DetailedEntry } from '@/domain/detailedEntry';
import { listPurchases, togglePurchased } from '@/domain/purchases';
import type { TestApp } from './launchTestApp';

export async function findReference(
  app: TestApp,
  circleId: number,
): Promise<CircleReference> {
  const { catalog } = app.stores.catalog.getState();
  const circle = catalog && (await findCircle(catalog, circleId));
  assert(circle, `The installed catalog lacks circle ${circleId}`);
  return createReference(circle);
}

export function getEntry(
  app: TestApp,
  circleId: number,
): DetailedEntry | undefined {
  return app.stores.checklist.getState().entries.get(circleId);
}

export async function addCircle(
  app: TestApp,
  circleId: number,
  colorIndex: ColorIndex = 1,
): Promise<CircleReference> {
  const reference = await findReference(app, circleId);
  await app.stores.checklist.getState().setColor(reference, colorIndex);
  return reference;
}

export async function saveMemo(
  app: TestApp,
  circleId: number,
  memo: string,
): Promise<void> {
  const { scope, setMemo } = app.stores.checklist.getState();
  assert(scope, 'No edition is selected');
  await setMemo(scope, await findReference(app, circleId), memo);
}

export async function buyFirstItem(
  app: TestApp,
  circleId: number,
): Promise<void> {
  const items = app.edition.items.filter(item => item.circleId === circleId);
  const [purchase] = listPurchases(items, []);
  assert(purchase, `Circle ${circleId} has no items`);
  await app.stores.checklist
    .getState()
    .savePurchase(
      await findReference(app, circleId),
      togglePurchased(purchase),
    );
}

/** Makes every transaction fail, and returns the function that ends the failure. */
export function failTransactions(app: TestApp): () => void {
  app.device.setCallListener(name => {
    if (name === 'transaction') {
      throw new Error('database or disk is full');
    }
  });
  return () => app.device.setCallListener(null);
}
