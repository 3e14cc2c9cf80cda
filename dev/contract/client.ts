import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import WebSocket from 'ws';

import type { components } from '@/api/generated';

import { PASSWORD, type ContractTarget } from './targets';

export type Tokens = components['schemas']['TokenResponse'];

// The example pair of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  content: Buffer;
  /** The parsed body, or null if it is not JSON. */
  body: Body;
}

interface RequestOptions {
  method?: string;
  tokens?: Tokens;
  headers?: Record<string, string>;
  json?: unknown;
  form?: Record<string, string>;
}

/** What every contract test starts from. */
export interface ContractContext {
  target: ContractTarget;
  client: ContractClient;
  /** Of a paid account that only this run uses. */
  email: string;
  tokens: Tokens;
  /** Of a second paid account. */
  otherTokens: Tokens;
}

/** Speaks plain HTTP, so that the tests do not depend on the app's own API client. */
export class ContractClient {
  constructor(private readonly target: ContractTarget) {}

  async sendRequest<Body = unknown>(
    path: string,
    { method = 'GET', tokens, headers, json, form }: RequestOptions = {},
  ): Promise<Reply<Body>> {
    const response = await fetch(this.target.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: form ? new URLSearchParams(form) : JSON.stringify(json),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson =
      content.length > 0 &&
      response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      content,
      body: isJson ? JSON.parse(content.toString()) : null,
    };
  }

  postJson<Body = Tokens>(path: string, json: unknown): Promise<Reply<Body>> {
    return this.sendRequest(path, { method: 'POST', json });
  }

  /** Loads the sign-in page, and posts its form with the page's cookies and CSRF token. */
  async submitSignIn(
    email: string,
    password = PASSWORD,
    path = createStartPath(),
  ) {
    const page = await this.sendRequest(path);
    const [, csrfToken = ''] =
      page.content.toString().match(/name="csrf_token" value="(\w+)"/) ?? [];
    const cookies = page.headers
      .getSetCookie()
      .map(cookie => cookie.split(';')[0]);
    return this.sendRequest(path, {
      method: 'POST',
      headers: { Cookie: cookies.join('; ') },
      form: { email, password, csrf_token: csrfToken },
    });
  }

  async obtainCode(email: string, password = PASSWORD): Promise<string | null> {
    const { headers } = await this.submitSignIn(email, password);
    return new URL(headers.get('Location') ?? '').searchParams.get('code');
  }

  async signIn(email: string, password = PASSWORD): Promise<Tokens> {
    const code = await this.obtainCode(email, password);
    const { body } = await this.postJson('/auth/token', {
      code,
      codeVerifier: CODE_VERIFIER,
    });
    return body;
  }

  /** Creates a paid account, and returns its email address. */
  async createAccount(): Promise<string> {
    const email = `${randomUUID()}@example.com`;
    await this.target.createAccount(email);
    return email;
  }

  /** Opens `/events` and sends `firstMessage`. */
  async openEventSocket(firstMessage: string): Promise<WebSocket> {
    const socket = new WebSocket(`${this.target.url}/events`);
    await once(socket, 'open');
    socket.send(firstMessage);
    return socket;
  }
}

export function createStartPath(
  parameters: Record<string, string> = {},
): string {
  const query = new URLSearchParams({
    redirect_uri: 'meguri://auth/callback',
    state: 'state-1',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    ...parameters,
  });
  return `/auth/start?${query}`;
}

export function expectError(
  reply: Reply<unknown>,
  status: number,
  code: string,
): void {
  expect({ status: reply.status, body: reply.body }).toEqual({
    status,
    body: { code, message: expect.any(String) },
  });
}
