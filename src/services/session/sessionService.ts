import { z } from 'zod';
import { getAccountPageUrl, redeemCode } from '@/api/auth';
import { createApiClient, type ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { Adapters } from '@/platform/types';
import { readJson, writeJson } from '../jsonStorage';
import { requestAuthorizationCode } from './authorizationCode';
import { createTokenManager } from './tokenManager';

const STORAGE_KEY = 'session';

const accountSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  /** As of the last reply. The server checks membership on each request. */
  isPaidMember: z.boolean(),
});

const sessionSchema = z.object({
  account: accountSchema.nullable().default(null),
});

export type Account = z.infer<typeof accountSchema>;

export type SessionService = ReturnType<typeof createSessionService>;

/**
 * The account record, not the keychain, says who is signed in. The keychain outlives an iOS
 * reinstall, which must start signed out, and is absent from a restored backup, which must not.
 */
export function createSessionService(apiUrl: string, adapters: Adapters) {
  const { keyValueStorage, keychain, browser } = adapters;
  const client = createApiClient(apiUrl);
  const tokenManager = createTokenManager(client, keychain);
  const enqueueWrite = createSerialQueue();

  const readAccount = async () =>
    (await readJson(keyValueStorage, STORAGE_KEY, sessionSchema)).account;

  const writeAccount = (account: Account | null) =>
    writeJson(keyValueStorage, STORAGE_KEY, { account });

  const discardTokens = () =>
    tokenManager
      .replaceTokens(null)
      .catch((error: unknown) =>
        console.warn('Clearing the keychain failed', error),
      );

  return {
    runAuthorized: tokenManager.runAuthorized,

    async loadAccount(): Promise<Account | null> {
      const account = await readAccount();
      if (!account) {
        void discardTokens();
      }
      return account;
    },

    /** Does nothing once `account` has signed out. */
    updateAccount: (account: Account) =>
      enqueueWrite(async () => {
        if ((await readAccount())?.userId === account.userId) {
          await writeAccount(account);
        }
      }),

    /** Returns null when the user dismisses the browser. An unpaid account is rejected and not stored. */
    async signIn(language: string): Promise<Account | null> {
      const grant = await requestAuthorizationCode(apiUrl, adapters, language);
      if (!grant) {
        return null;
      }
      const reply = await redeemCode(client, grant);
      const { userId, displayName, isPaidMember } = reply;
      if (!isPaidMember) {
        tokenManager.revokeToken(reply.refreshToken);
        throw new ApiError('membershipRequired', 'isPaidMember is false');
      }
      const account = { userId, displayName, isPaidMember };
      await tokenManager.replaceTokens(reply);
      await enqueueWrite(() => writeAccount(account));
      return account;
    },

    async signOut(): Promise<void> {
      await enqueueWrite(() => writeAccount(null));
      await discardTokens();
    },

    /** Returns a client whose requests carry the tokens of `userId`, and fail once that user has signed out. */
    createClient: (userId: string): ApiClient => ({
      sendRequest: config =>
        tokenManager.runAuthorized(userId, accessToken =>
          client.sendRequest({
            ...config,
            headers: {
              ...config.headers,
              Authorization: `Bearer ${accessToken}`,
            },
          }),
        ),
    }),

    openAccountPage: (language: string) =>
      browser.openUrl(getAccountPageUrl(apiUrl, language)),
  };
}
