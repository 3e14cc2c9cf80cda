import { fetchEditions } from '@/api/editions';
import { listRequests } from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

const REFRESH = { path: '/auth/refresh' };

async function startClient() {
  const app = await startTestApp({ kinds: [] });
  const { userId } = app.stores.session.getState().account;
  app.server.requests.length = 0;
  const sendRequest = () =>
    fetchEditions(app.services.session.createClient(userId));
  return { app, sendRequest };
}

const listStatuses = app =>
  app.server.requests.map(({ path, status }) => `${path} ${status}`);

it('refreshes a rejected token and repeats the request', async () => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();

  await sendRequest();

  expect(listStatuses(app)).toEqual([
    '/editions 401',
    '/auth/refresh 200',
    '/editions 200',
  ]);
});

it('refreshes an expired token before the request', async () => {
  const { app, sendRequest } = await startClient();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 3600_000);

  await sendRequest();

  expect(listStatuses(app)).toEqual(['/auth/refresh 200', '/editions 200']);
});

it('shares one refresh among concurrent 401s', async () => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();

  await Promise.all(Array.from({ length: 5 }, sendRequest));

  expect(listRequests(app, '/auth/refresh')).toHaveLength(1);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();
  app.server.injectFault({ type: 'callback', run: sendRequest });

  await sendRequest();

  expect(listRequests(app, '/auth/refresh')).toHaveLength(1);
});

it('rejects after one refresh', async () => {
  const { app, sendRequest } = await startClient();
  app.server.injectFault(
    { type: 'status', status: 401 },
    { path: '/editions', count: Infinity },
  );

  await expect(sendRequest()).rejects.toMatchObject({ reason: 'unauthorized' });
  expect(listRequests(app, '/auth/refresh')).toHaveLength(1);
});

it('removes the tokens when the refresh is refused', async () => {
  const { app, sendRequest } = await startClient();
  app.server.revokeTokens();

  await expect(sendRequest()).rejects.toMatchObject({ reason: 'unauthorized' });
  expect(await app.adapters.keychain.getSecret()).toBeNull();
});

it.each([
  [{ type: 'status', status: 503 }, 'serverError'],
  [{ type: 'status', status: 429 }, 'serverError'],
  [{ type: 'lostRequest' }, 'offline'],
  [{ type: 'lostReply' }, 'offline'],
  [{ type: 'captivePortal' }, 'invalidReply'],
])('does not take %j for a refusal', async (fault, reason) => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();
  app.server.injectFault(fault, REFRESH);

  await expect(sendRequest()).rejects.toMatchObject({ reason });
  expect(await sendRequest()).toHaveLength(1);
});

it('stores the rotated token before using it', async () => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();
  await sendRequest();
  app.server.expireAccessTokens();

  await app.restart();

  expect(await sendRequest()).toHaveLength(1);
});

it('keeps the previous token when its successor cannot be stored', async () => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();
  jest
    .spyOn(app.adapters.keychain, 'setSecret')
    .mockRejectedValueOnce(new Error('Locked'));
  await expect(sendRequest()).rejects.toThrow('Locked');

  await app.restart();

  expect(await sendRequest()).toHaveLength(1);
});

it('discards a refresh reply that arrives after sign-out', async () => {
  const { app, sendRequest } = await startClient();
  app.server.expireAccessTokens();
  app.server.injectFault({ type: 'lostRequest' }, { path: '/auth/revoke' });
  app.server.injectFault(
    { type: 'callback', run: () => app.signOut() },
    REFRESH,
  );

  await expect(sendRequest()).rejects.toMatchObject({ reason: 'unauthorized' });
  expect(await app.adapters.keychain.getSecret()).toBeNull();
});

it("never sends one user's request with another user's token", async () => {
  const { app, sendRequest } = await startClient();
  await app.signIn('second@example.com');
  app.server.requests.length = 0;

  await expect(sendRequest()).rejects.toMatchObject({ reason: 'unauthorized' });
  expect(listRequests(app, '/editions')).toEqual([]);
});
