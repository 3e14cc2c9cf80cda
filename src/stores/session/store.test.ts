import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { listRequests, runDownload } from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

beforeEach(silenceWarnings);

const getSession = app => app.stores.session.getState();

const readTokens = async app =>
  JSON.parse(await app.adapters.keychain.getSecret());

const waitForRevocation = app =>
  waitUntil(() => listRequests(app, '/auth/revoke')[0]?.status === 204);

describe('sign-in', () => {
  it('keeps the account across a restart without contacting the server', async () => {
    const app = await startTestApp({ kinds: [] });
    const { account } = getSession(app);
    app.server.requests.length = 0;

    await app.restart();

    expect(getSession(app).account).toEqual({ ...account, isPaidMember: true });
    expect(app.server.requests).toEqual([]);
  });

  it('stores no token of an unpaid account, and revokes it', async () => {
    const app = await startTestApp({ isSignedIn: false });

    await app.signIn('free@example.com');

    expect(getSession(app)).toMatchObject({
      account: null,
      signInFailure: 'membershipRequired',
    });
    expect(await app.adapters.keychain.getSecret()).toBeNull();
    await waitForRevocation(app);
  });

  it.each([
    ['a dismissed browser', null],
    [
      'a redirect with another state',
      'meguri://auth/callback?code=1&state=old',
    ],
  ])('ignores %s', async (_, redirectUrl) => {
    const app = await startTestApp({ isSignedIn: false });
    jest
      .spyOn(app.adapters.browser, 'openAuthSession')
      .mockResolvedValue(redirectUrl);

    await getSession(app).signIn('en');

    expect(getSession(app)).toMatchObject({
      account: null,
      signInFailure: null,
      isSigningIn: false,
    });
    expect(app.server.requests).toEqual([]);
  });

  it('opens one browser for a double tap', async () => {
    const app = await startTestApp({ isSignedIn: false });

    await Promise.all([
      getSession(app).signIn('en'),
      getSession(app).signIn('en'),
    ]);

    expect(app.adapters.browser.authSessionUrls).toHaveLength(1);
  });

  it('fails when the keychain cannot be written', async () => {
    const app = await startTestApp({ isSignedIn: false });
    jest
      .spyOn(app.adapters.keychain, 'setSecret')
      .mockRejectedValue(new Error('Locked'));

    await app.signIn();

    expect(getSession(app)).toMatchObject({
      account: null,
      signInFailure: 'storage',
    });
  });
});

describe('a refused network action', () => {
  it('asks for sign-in and keeps the catalog open', async () => {
    const app = await startTestApp({ kinds: ['data'] });
    app.server.revokeTokens();

    await runDownload(app, 'items');

    expect(getSession(app).accessPrompt.reason).toBe('unauthorized');
    expect(app.stores.startup.getState().userId).not.toBeNull();
    expect(app.stores.catalog.getState().catalog).not.toBeNull();
  });

  it('runs again after the same user signs in', async () => {
    const app = await startTestApp({ kinds: ['data'] });
    app.server.revokeTokens();
    await runDownload(app, 'items');

    await app.signIn();
    await app.stores.downloads.getState().waitUntilIdle();

    expect(getSession(app).accessPrompt).toBeNull();
    expect(app.stores.catalog.getState().itemCatalog).not.toBeNull();
  });

  it('does not run again for another user', async () => {
    const app = await startTestApp({ kinds: ['data'] });
    app.server.revokeTokens();
    await runDownload(app, 'items');

    await app.signIn('second@example.com');
    await app.stores.downloads.getState().waitUntilIdle();

    expect(listRequests(app, '/items')).toEqual([]);
  });

  it('records a lapsed membership, and starts offline with the catalog open', async () => {
    const app = await startTestApp({ kinds: ['data'] });
    app.server.setMembership(false);
    await runDownload(app, 'items');
    const { accessPrompt } = getSession(app);
    await waitUntil(
      async () => !(await app.services.session.loadAccount()).isPaidMember,
    );

    await app.restart();

    expect(accessPrompt.reason).toBe('membershipRequired');
    expect(getSession(app).account.isPaidMember).toBe(false);
    expect(app.stores.catalog.getState().catalog).not.toBeNull();
  });

  it('works again once the membership is renewed', async () => {
    const app = await startTestApp({ kinds: [] });
    app.server.setMembership(false);
    await runDownload(app, 'data');
    app.server.setMembership(true);

    expect(await runDownload(app, 'data')).toBeUndefined();
    expect(getSession(app).account.isPaidMember).toBe(true);
  });

  it('asks nothing when the user did not start it', async () => {
    const app = await startTestApp({ kinds: [] });
    app.server.revokeTokens();

    await app.stores.editions.getState().refreshEditions();

    expect(app.stores.editions.getState().listStatus).toBe('unauthorized');
    expect(getSession(app).accessPrompt).toBeNull();
  });
});

describe('sign-out', () => {
  const checkCircle = app =>
    app.stores.checklist
      .getState()
      .setColor({ circleId: app.edition.circles[0].id, circle: null }, 3);

  it('revokes the refresh token and clears the keychain', async () => {
    const app = await startTestApp({ kinds: [] });
    const { refreshToken } = await readTokens(app);

    await app.signOut();

    await waitForRevocation(app);
    expect(listRequests(app, '/auth/revoke')[0].body).toEqual({ refreshToken });
    expect(await app.adapters.keychain.getSecret()).toBeNull();
  });

  it('works offline and lasts across a restart', async () => {
    const app = await startTestApp({ kinds: ['data'] });
    app.server.setOffline(true);

    await app.signOut();
    await app.restart();

    expect(getSession(app).account).toBeNull();
    expect(app.stores.catalog.getState().catalog).toBeNull();
  });

  it("keeps the checklist for the user's return", async () => {
    const app = await startTestApp({ kinds: ['data'] });
    await checkCircle(app);

    await app.signOut();
    await app.signIn();

    expect(app.stores.checklist.getState().entries.size).toBe(1);
  });

  it('shows another account the downloads but not the checklist', async () => {
    const app = await startTestApp({ kinds: ['data'] });
    await checkCircle(app);

    await app.signOut();
    await app.signIn('second@example.com');

    expect(app.stores.catalog.getState().catalog.editionId).toBe('E101');
    expect(app.stores.checklist.getState().entries.size).toBe(0);
  });

  it('is not undone by a late account update', async () => {
    const app = await startTestApp({ kinds: [] });
    const { account } = getSession(app);
    await app.signOut();

    await app.services.session.updateAccount(account);

    expect(await app.services.session.loadAccount()).toBeNull();
  });
});

describe('device storage', () => {
  it('starts signed out after an iOS reinstall, and revokes the surviving token', async () => {
    const app = await startTestApp({ kinds: [] });
    await app.kill();
    rmSync(join(app.directory, '.storage'), { recursive: true });

    await app.start();

    expect(getSession(app).account).toBeNull();
    await waitForRevocation(app);
    expect(await app.adapters.keychain.getSecret()).toBeNull();
  });

  it('stays signed in after a backup restore, and asks for sign-in at the first download', async () => {
    const app = await startTestApp({ kinds: [] });
    await app.restart(({ keychain }) => keychain.removeSecret());
    const { account, accessPrompt } = getSession(app);

    await runDownload(app, 'data');

    expect(account).not.toBeNull();
    expect(accessPrompt).toBeNull();
    expect(getSession(app).accessPrompt.reason).toBe('unauthorized');
  });

  it('keeps the tokens through a failed keychain read', async () => {
    const app = await startTestApp({ kinds: [] });
    await app.restart(({ keychain }) =>
      jest
        .spyOn(keychain, 'getSecret')
        .mockRejectedValueOnce(new Error('Locked')),
    );

    expect(await runDownload(app, 'data')).toMatchObject({
      failure: { reason: 'unauthorized' },
    });
    expect(await runDownload(app, 'data')).toBeUndefined();
  });
});
