import { createHash, randomUUID } from 'node:crypto';

import type { components } from '@/api/generated';

import testLogins from '../testLogins.json';
import { HttpError } from './errors';

type TokenResponse = components['schemas']['TokenResponse'];

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const CODE_LIFETIME_MS = 60_000;

export type Login = (typeof testLogins)[number];

export interface Account extends Login {
  userId: string;
}

/** One sign-in on one phone. */
interface DeviceSession {
  account: Account;
  /** The expiry time of each access token. */
  accessTokens: Map<string, number>;
  /** The predecessor of each refresh token. */
  refreshTokens: Map<string, string | null>;
}

interface AuthorizationCode {
  account: Account;
  codeChallenge: string;
  expiresAt: number;
}

/** Accounts and their tokens. It starts with the test logins. */
export class AccountStore {
  private readonly accounts = new Map<string, Account>();
  private readonly codes = new Map<string, AuthorizationCode>();
  private sessions: DeviceSession[] = [];

  constructor() {
    testLogins.forEach(login => this.addAccount(login));
  }

  addAccount(login: Login): void {
    // The same ID after a restart, so that the preview finds the user's stored data.
    const userId = createHash('sha256')
      .update(login.email)
      .digest('hex')
      .slice(0, 32);
    this.accounts.set(login.email, { ...login, userId });
  }

  getAccount(email: string): Account {
    const account = this.accounts.get(email);
    if (!account) {
      throw new Error(`No account has email=${email}`);
    }
    return account;
  }

  findAccountByPassword(email: string, password: string): Account | undefined {
    const account = this.accounts.get(email.trim().toLowerCase());
    return account?.password === password ? account : undefined;
  }

  findAccountByAccessToken(accessToken: string): Account | undefined {
    return this.sessions.find(
      session => (session.accessTokens.get(accessToken) ?? 0) > Date.now(),
    )?.account;
  }

  issueCode(account: Account, codeChallenge: string): string {
    const code = randomUUID();
    this.codes.set(code, {
      account,
      codeChallenge,
      expiresAt: Date.now() + CODE_LIFETIME_MS,
    });
    return code;
  }

  redeemCode(code: string, codeVerifier: string): TokenResponse {
    const authorization = this.codes.get(code);
    if (!authorization || authorization.expiresAt < Date.now()) {
      throw new HttpError(401, 'code is invalid, expired or already used');
    }
    const challenge = createHash('sha256')
      .update(codeVerifier)
      .digest('base64url');
    if (challenge !== authorization.codeChallenge) {
      throw new HttpError(401, 'codeVerifier does not match code_challenge');
    }
    this.codes.delete(code);
    return this.startSession(authorization.account);
  }

  startSession(account: Account): TokenResponse {
    const session = {
      account,
      accessTokens: new Map(),
      refreshTokens: new Map(),
    };
    this.sessions.push(session);
    return issueTokens(session, null);
  }

  /** `refreshToken` stays valid until one of its successors is used. */
  rotateRefreshToken(refreshToken: string): TokenResponse {
    const session = this.sessions.find(({ refreshTokens }) =>
      refreshTokens.has(refreshToken),
    );
    if (!session) {
      throw new HttpError(401, 'refreshToken is invalid, expired or revoked');
    }
    for (const [token, predecessor] of session.refreshTokens) {
      if (token !== refreshToken && predecessor !== refreshToken) {
        session.refreshTokens.delete(token);
      }
    }
    return issueTokens(session, refreshToken);
  }

  revokeSession(refreshToken: string): void {
    this.sessions = this.sessions.filter(
      ({ refreshTokens }) => !refreshTokens.has(refreshToken),
    );
  }

  revokeAllSessions(): void {
    this.sessions = [];
  }

  expireAccessTokens(): void {
    this.sessions.forEach(session => session.accessTokens.clear());
  }
}

function issueTokens(
  session: DeviceSession,
  predecessor: string | null,
): TokenResponse {
  const accessToken = `access-${randomUUID()}`;
  const refreshToken = `refresh-${randomUUID()}`;
  session.accessTokens.set(
    accessToken,
    Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
  );
  session.refreshTokens.set(refreshToken, predecessor);
  const { userId, displayName, isPaidMember } = session.account;
  return {
    userId,
    displayName,
    isPaidMember,
    accessToken,
    refreshToken,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}
