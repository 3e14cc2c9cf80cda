import { createFixtureEdition } from '../sampleEditions/fixtureEdition';
import { listRequests, runDownload } from './downloads';
import type { TestApp } from './launchTestApp';
import { startTestApp } from './startTestApp';

export function createTransferEdition(cutPaddingSize: number) {
  return createFixtureEdition({ circleCount: 20, cutPaddingSize });
}

/** Its cuts archive takes at least three ranges. */
export const TRANSFER_EDITION = createTransferEdition(50_000);

/** The fault target for the second range request of the cuts archive. */
export const SECOND_RANGE = { path: '/cuts', skipCount: 1 };

export function startTransferApp(): Promise<TestApp> {
  return startTestApp({ edition: TRANSFER_EDITION, kinds: ['data'] });
}

/** Leaves the first range on disk, and the request log empty. */
export async function startWithPartialFile(): Promise<TestApp> {
  const app = await startTransferApp();
  app.server.injectFault({ type: 'lostRequest' }, SECOND_RANGE);
  await runDownload(app, 'cuts');
  app.server.requests.length = 0;
  return app;
}

/** The first byte of each requested range of the cuts archive. */
export function listOffsets(app: TestApp): number[] {
  return listRequests(app, '/cuts').map(({ headers }) =>
    Number(/\d+/.exec(String(headers.range))?.[0]),
  );
}
