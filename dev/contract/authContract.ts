import testLogins from '../testLogins.json';
import {
  CODE_VERIFIER,
  createStartPath,
  expectError,
  type ContractContext,
  type Tokens,
} from './client';
import { PASSWORD, PREVIEW_ORIGIN } from './targets';

export function defineAuthTests(context: ContractContext): void {
  const signIn = () => context.client.signIn(context.email);
  const redeemCode = (code: string | null, codeVerifier = CODE_VERIFIER) =>
    context.client.postJson('/auth/token', { code, codeVerifier });
  const refreshTokens = ({ refreshToken }: Tokens) =>
    context.client.postJson('/auth/refresh', { refreshToken });
  const revokeTokens = (refreshToken: string) =>
    context.client.postJson('/auth/revoke', { refreshToken });
  const listEditions = (tokens: Tokens) =>
    context.client.sendRequest('/editions', { tokens });

  it.each([
    ['en', 'Password'],
    ['ja', 'パスワード'],
  ])('serves the sign-in page for lang=%s', async (lang, label) => {
    const page = await context.client.sendRequest(createStartPath({ lang }));

    expect(page.content.toString()).toContain(label);
  });

  it.each<Record<string, string>>([
    { redirect_uri: 'https://example.com/callback' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { state: '' },
  ])('refuses a sign-in link with %j', async parameters => {
    const reply = await context.client.sendRequest(createStartPath(parameters));

    expectError(reply, 400, 'invalid_sign_in_link');
  });

  it.each(['meguri://auth/callback', `${PREVIEW_ORIGIN}/auth-callback.html`])(
    'redirects to %s with a code and the state',
    async redirectUri => {
      const path = createStartPath({
        redirect_uri: redirectUri,
        state: 'a&b=c',
      });

      const reply = await context.client.submitSignIn(
        context.email,
        PASSWORD,
        path,
      );

      const [uri, query] = reply.headers.get('Location')?.split('?') ?? [];
      expect([reply.status, uri]).toEqual([303, redirectUri]);
      expect(Object.fromEntries(new URLSearchParams(query))).toEqual({
        code: expect.any(String),
        state: 'a&b=c',
      });
    },
  );

  it('shows the form again after a wrong password', async () => {
    const reply = await context.client.submitSignIn(
      context.email,
      'wrong-password',
    );

    expect(reply.status).toBe(422);
    expect(reply.content.toString()).toContain('role="alert"');
  });

  it.each(testLogins)(
    'issues tokens to $email',
    async ({ email, password, displayName, isPaidMember }) => {
      expect(await context.client.signIn(email, password)).toEqual({
        userId: expect.any(String),
        displayName,
        isPaidMember,
        accessToken: expect.any(String),
        refreshToken: expect.any(String),
        expiresIn: 900,
      });
    },
  );

  it('refuses a code that was already used', async () => {
    const code = await context.client.obtainCode(context.email);
    await redeemCode(code);

    expectError(await redeemCode(code), 401, 'unauthorized');
  });

  it('refuses a code with another verifier', async () => {
    const code = await context.client.obtainCode(context.email);

    expectError(await redeemCode(code, 'x'.repeat(43)), 401, 'unauthorized');
  });

  it('requires a verifier', async () => {
    const reply = await context.client.postJson('/auth/token', {
      code: 'code',
    });

    expectError(reply, 422, 'invalid_request');
  });

  it('rotates the refresh token and issues a working access token', async () => {
    const first = await signIn();

    const { body: second } = await refreshTokens(first);

    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await listEditions(second)).status).toBe(200);
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const first = await signIn();
    await refreshTokens(first);

    expect((await refreshTokens(first)).status).toBe(200);
  });

  it('refuses a refresh token once its successor is used', async () => {
    const first = await signIn();
    const { body: second } = await refreshTokens(first);
    await refreshTokens(second);

    expectError(await refreshTokens(first), 401, 'unauthorized');
  });

  it('refuses both tokens after a revocation', async () => {
    const tokens = await signIn();

    await revokeTokens(tokens.refreshToken);

    expectError(await refreshTokens(tokens), 401, 'unauthorized');
    expectError(await listEditions(tokens), 401, 'unauthorized');
  });

  it("keeps the account's other phones signed in after a revocation", async () => {
    await revokeTokens((await signIn()).refreshToken);

    expect((await listEditions(context.tokens)).status).toBe(200);
  });

  it('accepts the revocation of an unknown token', async () => {
    expect((await revokeTokens('unknown')).status).toBe(204);
  });

  it('checks the membership on every request', async () => {
    const email = await context.client.createAccount();
    const tokens = await context.client.signIn(email);

    await context.target.revokeMembership(email);

    expectError(await listEditions(tokens), 403, 'membership_required');
    expect((await refreshTokens(tokens)).body.isPaidMember).toBe(false);
  });
}
