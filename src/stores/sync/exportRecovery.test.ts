import assert from 'node:assert/strict';
import { findPendingExports } from '@/database/user/snapshots';
import { addCircle, findReference } from '@dev/testing/checklistSteps';
import type { TestApp } from '@dev/testing/launchTestApp';
import { startSyncApp } from '@dev/testing/startSyncApp';
import {
  deliverLateRequest,
  getExportRequests,
  getLocalRows,
  getRemoteRows,
  getScope,
  PUT_CHECKLIST,
  runSync,
  setRemoteRows,
} from '@dev/testing/syncSteps';

async function removeCircle(app: TestApp, circleId: number) {
  await app.stores.checklist
    .getState()
    .removeEntry(await findReference(app, circleId));
}

/** Returns the request. */
async function failExport(app: TestApp, type: 'lostRequest' | 'lostReply') {
  app.server.injectFault({ type }, PUT_CHECKLIST);
  expect((await runSync(app, 'export')).failure).toBe('offline');
  const request = getExportRequests(app).at(-1);
  assert(request, 'The export sent no PUT');
  return request;
}

describe('after a lost reply', () => {
  it('does not restore an entry removed on this phone', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    await failExport(app, 'lostReply');
    await removeCircle(app, 1);
    await app.restart();

    await runSync(app, 'export');

    expect(getRemoteRows(app)).toEqual([]);
  });

  it('does not restore an entry removed on another phone', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    await failExport(app, 'lostReply');
    setRemoteRows(app, []);

    await runSync(app, 'export');

    expect(getLocalRows(app)).toEqual([]);
  });

  it('does not report the export as a remote change', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    await failExport(app, 'lostReply');

    expect(await app.services.sync.hasRemoteChanges(getScope(app))).toBe(false);
  });
});

describe('after a lost request', () => {
  it('keeps the unsent entry when another phone has written', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    await failExport(app, 'lostRequest');
    setRemoteRows(app, [[2, 1, '']]);

    await runSync(app, 'import');

    expect(getLocalRows(app)).toEqual([
      [1, 1, ''],
      [2, 1, ''],
    ]);
  });

  it('recognizes it when it arrives after an import and a second lost request', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    const firstRequest = await failExport(app, 'lostRequest');
    await runSync(app, 'import');
    await removeCircle(app, 1);
    await addCircle(app, 2);
    await failExport(app, 'lostRequest');
    expect(await deliverLateRequest(app, firstRequest)).toBe(true);

    await runSync(app, 'export');

    expect(getRemoteRows(app)).toEqual([[2, 1, '']]);
  });

  it('cannot overwrite a later export', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);
    const request = await failExport(app, 'lostRequest');
    await removeCircle(app, 1);
    await runSync(app, 'export');

    expect(await deliverLateRequest(app, request)).toBe(false);
  });

  it('stores one pending export for retries of the same entries', async () => {
    const app = await startSyncApp();
    await addCircle(app, 1);

    await failExport(app, 'lostRequest');
    await failExport(app, 'lostRequest');

    expect(
      await findPendingExports(app.services.userDatabase, getScope(app)),
    ).toHaveLength(1);
  });
});
