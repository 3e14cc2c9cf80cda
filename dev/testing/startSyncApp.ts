import { createFixtureEdition } from '../sampleEditions/fixtureEdition';
import type { TestApp } from './launchTestApp';
import { startTestApp } from './startTestApp';
import { runSync, setRemoteRows, type ChecklistRow } from './syncSteps';

/** Circles 1 to 6 are at East A-01a to A-06a, and are named 'Circle N'. */
const edition = createFixtureEdition({
  circles: [1, 2, 3, 4, 5, 6].map(id => ({
    id,
    block: 'A',
    spaceNo: id,
    side: 'a',
    name: `Circle ${id}`,
    items: [{ price: 500 }],
  })),
});

/** Starts an app with catalog data. `rows`, when given, are on the server and imported. */
export async function startSyncApp(rows?: ChecklistRow[]): Promise<TestApp> {
  const app = await startTestApp({ edition, kinds: ['data'] });
  if (rows) {
    setRemoteRows(app, rows);
    await runSync(app, 'import');
  }
  return app;
}

/** A fresh install on the account and the server of `app`. */
export function startSecondPhone({ server }: TestApp): Promise<TestApp> {
  return startTestApp({ edition, server, kinds: ['data'] });
}
