import assert from 'node:assert/strict';
import type { TestApp } from './launchTestApp';
import { silenceWarnings } from './silenceWarnings';

export function failNextCatalogQuery(app: TestApp): void {
  const { catalog } = app.stores.catalog.getState();
  assert(catalog, 'No catalog is installed');
  silenceWarnings();
  jest
    .spyOn(catalog.database, 'execute')
    .mockRejectedValueOnce(new Error('disk I/O error'));
}
