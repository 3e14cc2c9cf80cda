import { getSignInUrl } from '@/api/auth';
import type { Schemas } from '@/api/client';
import type { Adapters } from '@/platform/types';
import { createRandomHex } from '../randomHex';

/** Runs the PKCE flow in the system browser. Returns null when the user dismisses it. */
export async function requestAuthorizationCode(
  apiUrl: string,
  { browser, crypto }: Adapters,
  language: string,
): Promise<Schemas['TokenRequest'] | null> {
  const state = createRandomHex(crypto, 16);
  const codeVerifier = createRandomHex(crypto, 32);
  const codeChallenge = (await crypto.computeSha256Base64(codeVerifier))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
  const { redirectUri } = browser;

  const redirectUrl = await browser.openAuthSession(
    getSignInUrl(apiUrl, { redirectUri, state, codeChallenge, language }),
  );
  if (redirectUrl === null) {
    return null;
  }
  const query = new URL(redirectUrl).searchParams;
  const code = query.get('code');
  // On Android, a dismissal can return the redirect of an earlier attempt, which has another state.
  return code && query.get('state') === state ? { code, codeVerifier } : null;
}
