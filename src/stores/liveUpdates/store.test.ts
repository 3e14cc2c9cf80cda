import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import { listRequests } from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

beforeEach(silenceWarnings);

const E100 = createFixtureEdition({ circleCount: 20, editionNumber: 100 });

const getState = app => app.stores.liveUpdates.getState();
const countEditions = app => app.stores.editions.getState().editions.length;
const waitForConnection = (app, count) =>
  waitUntil(() => getState(app).connectionCount === count);

async function startConnected() {
  const app = await startTestApp({ kinds: [] });
  app.server.requests.length = 0;
  getState(app).startLiveUpdates();
  await waitForConnection(app, 1);
  await waitUntil(() => listRequests(app, '/editions')[1]?.status === 200);
  return app;
}

it('lists a newly published edition', async () => {
  const app = await startConnected();

  app.server.publishEdition(E100);

  await waitUntil(() => countEditions(app) > 1);
  expect(countEditions(app)).toBe(2);
});

it('records the revision of a changed checklist', async () => {
  const app = await startConnected();

  app.server.setChecklist('E101', [{ circleId: 1 }]);

  await waitUntil(() => getState(app).checklistRevisions.size > 0);
  expect([...getState(app).checklistRevisions]).toEqual([['E101', 1]]);
});

it('reconnects after an outage and finds the edition that it missed', async () => {
  const app = await startConnected();

  app.server.setOffline(true);
  app.server.publishEdition(E100);
  app.server.setOffline(false);

  await waitUntil(() => countEditions(app) > 1);
  expect(getState(app).connectionCount).toBe(2);
});

it('reconnects with a new token when the token expires', async () => {
  const app = await startConnected();

  app.server.expireAccessTokens();

  await waitForConnection(app, 2);
  expect(listRequests(app, '/auth/refresh')).toHaveLength(1);
});

it('does not ask for sign-in when the server refuses it', async () => {
  const app = await startConnected();

  app.server.revokeTokens();

  await waitUntil(
    async () => (await app.adapters.keychain.getSecret()) === null,
  );
  expect(app.stores.session.getState().accessPrompt).toBeNull();
});

it("disconnects at sign-out and clears the user's revisions", async () => {
  const app = await startConnected();
  app.server.injectFault({ type: 'lostRequest' }, { path: '/auth/revoke' });
  app.server.setChecklist('E101', []);
  await waitUntil(() => getState(app).checklistRevisions.size > 0);

  await app.signOut();

  await waitUntil(() => app.server.getSubscriberCount() === 0);
  expect(getState(app).checklistRevisions.size).toBe(0);
});
