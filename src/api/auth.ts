import { z } from 'zod';
import { parseReply, type ApiClient, type Schemas } from './client';

export type TokenResponse = Schemas['TokenResponse'];

const tokenResponseSchema = z.object({
  userId: z.string().min(1),
  displayName: z.string(),
  isPaidMember: z.boolean(),
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  expiresIn: z.int(),
}) satisfies z.ZodType<TokenResponse>;

interface SignInParameters {
  redirectUri: string;
  state: string;
  codeChallenge: string;
  language: string;
}

export function getSignInUrl(
  apiUrl: string,
  { redirectUri, state, codeChallenge, language }: SignInParameters,
): string {
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
    lang: language,
  });
  return `${apiUrl}/auth/start?${query.toString()}`;
}

export function getAccountPageUrl(apiUrl: string, language: string): string {
  return `${apiUrl}/account?lang=${language}`;
}

export async function redeemCode(
  client: ApiClient,
  data: Schemas['TokenRequest'],
): Promise<TokenResponse> {
  const url = '/auth/token';
  const response = await client.sendRequest({ method: 'POST', url, data });
  return parseReply(tokenResponseSchema, response.data);
}

export async function redeemRefreshToken(
  client: ApiClient,
  data: Schemas['RefreshTokenRequest'],
): Promise<TokenResponse> {
  const url = '/auth/refresh';
  const response = await client.sendRequest({ method: 'POST', url, data });
  return parseReply(tokenResponseSchema, response.data);
}

export async function revokeRefreshToken(
  client: ApiClient,
  data: Schemas['RefreshTokenRequest'],
): Promise<void> {
  await client.sendRequest({ method: 'POST', url: '/auth/revoke', data });
}
