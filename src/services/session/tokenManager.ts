import { z } from 'zod';
import {
  redeemRefreshToken,
  revokeRefreshToken,
  type TokenResponse,
} from '@/api/auth';
import type { ApiClient } from '@/api/client';
import { ApiError, getFailureReason } from '@/api/errors';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { Keychain } from '@/platform/types';

const EXPIRY_MARGIN_MS = 30_000;

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** By the device's clock, in milliseconds since the epoch. */
  expiresAt: z.number(),
});

type Tokens = z.infer<typeof tokensSchema>;

/** Keeps the tokens in the keychain, which is first read when a request needs them. */
export function createTokenManager(client: ApiClient, keychain: Keychain) {
  const enqueueTask = createSerialQueue();
  const refreshes = new Map<Tokens, Promise<void>>();
  /** Undefined until the keychain has been read. */
  let currentTokens: Tokens | null | undefined;

  /** An unreadable secret counts as absent, because signing in replaces it. The next call reads again. */
  async function readTokens(): Promise<Tokens | null> {
    if (currentTokens !== undefined) {
      return currentTokens;
    }
    try {
      const secret = (await keychain.getSecret()) ?? 'null';
      currentTokens = tokensSchema.nullable().parse(JSON.parse(secret));
      return currentTokens;
    } catch (error) {
      console.warn('Reading the keychain failed', error);
      return null;
    }
  }

  async function writeTokens(reply: TokenResponse): Promise<void> {
    const { userId, accessToken, refreshToken, expiresIn } = reply;
    const expiresAt = Date.now() + expiresIn * 1000;
    const tokens = { userId, accessToken, refreshToken, expiresAt };
    await keychain.setSecret(JSON.stringify(tokens));
    currentTokens = tokens;
  }

  async function removeTokens(): Promise<void> {
    currentTokens = null;
    await keychain.removeSecret();
  }

  async function requireTokens(userId: string): Promise<Tokens> {
    const tokens = await enqueueTask(readTokens);
    if (tokens?.userId !== userId) {
      throw new ApiError('unauthorized', `No tokens for userId ${userId}`);
    }
    return tokens;
  }

  async function runRefresh(staleTokens: Tokens): Promise<void> {
    const { refreshToken } = staleTokens;
    const reply = await redeemRefreshToken(client, { refreshToken }).catch(
      (error: unknown) => {
        if (getFailureReason(error) !== 'unauthorized') {
          throw error;
        }
        return null;
      },
    );
    await enqueueTask(async () => {
      // A sign-in or sign-out during the request takes precedence over its reply.
      if (currentTokens === staleTokens) {
        await (reply ? writeTokens(reply) : removeTokens());
      }
    });
  }

  /** Returns the successor of `staleTokens`. All of its holders share one request. */
  async function refreshTokens(staleTokens: Tokens): Promise<Tokens> {
    if (currentTokens === staleTokens && !refreshes.has(staleTokens)) {
      refreshes.set(
        staleTokens,
        runRefresh(staleTokens).finally(() => refreshes.delete(staleTokens)),
      );
    }
    await refreshes.get(staleTokens);
    return requireTokens(staleTokens.userId);
  }

  /** Does not wait for the server. Offline, the discarded token is left to expire. */
  function revokeToken(refreshToken: string): void {
    revokeRefreshToken(client, { refreshToken }).catch((error: unknown) =>
      console.warn('Revoking the refresh token failed', error),
    );
  }

  return {
    revokeToken,

    /** Stores the tokens of a sign-in, or none for null, and revokes the previous ones. */
    replaceTokens: (reply: TokenResponse | null) =>
      enqueueTask(async () => {
        const previousTokens = await readTokens();
        if (previousTokens) {
          revokeToken(previousTokens.refreshToken);
        }
        await (reply ? writeTokens(reply) : removeTokens());
      }),

    /**
     * Calls `send` with an access token of `userId`, and never with another account's.
     * An expired or rejected token is refreshed once.
     */
    async runAuthorized<Result>(
      userId: string,
      send: (accessToken: string) => Promise<Result>,
    ): Promise<Result> {
      const tokens = await requireTokens(userId);
      if (Date.now() < tokens.expiresAt - EXPIRY_MARGIN_MS) {
        try {
          return await send(tokens.accessToken);
        } catch (error) {
          if (getFailureReason(error) !== 'unauthorized') {
            throw error;
          }
        }
      }
      return send((await refreshTokens(tokens)).accessToken);
    },
  };
}
