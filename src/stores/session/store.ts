import { createStore } from 'zustand';
import { getFailureReason, type FailureReason } from '@/api/errors';
import type {
  Account,
  SessionService,
} from '@/services/session/sessionService';

/** Asks the user to restore access, after the server refused a network action. */
interface AccessPrompt {
  reason: 'unauthorized' | 'membershipRequired';
  /** Runs the refused action again. */
  retryAction: () => void;
}

export interface SessionState {
  account: Account | null;
  isSigningIn: boolean;
  signInFailure: FailureReason | null;
  accessPrompt: AccessPrompt | null;
  restoreSession: () => Promise<void>;
  /** Sets `signInFailure` instead of rejecting. Repeats the action of `accessPrompt` for the same user. */
  signIn: (language: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Classifies the error of an action that the user started, and opens `accessPrompt` for a refusal. */
  reportFailure: (error: unknown, retryAction: () => void) => FailureReason;
  dismissAccessPrompt: () => void;
  setMembership: (isPaidMember: boolean) => void;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(service: SessionService) {
  return createStore<SessionState>()((set, get) => ({
    account: null,
    isSigningIn: false,
    signInFailure: null,
    accessPrompt: null,

    restoreSession: async () => {
      set({ account: await service.loadAccount() });
    },

    signIn: async language => {
      if (get().isSigningIn) {
        return;
      }
      const { account: previousAccount, accessPrompt } = get();
      set({ isSigningIn: true, signInFailure: null });
      try {
        const account = await service.signIn(language);
        if (account) {
          set({ account, accessPrompt: null });
          if (account.userId === previousAccount?.userId) {
            accessPrompt?.retryAction();
          }
        }
      } catch (error) {
        set({ signInFailure: getFailureReason(error) });
      } finally {
        set({ isSigningIn: false });
      }
    },

    signOut: async () => {
      await service.signOut();
      set({ account: null, accessPrompt: null, signInFailure: null });
    },

    reportFailure: (error, retryAction) => {
      const reason = getFailureReason(error);
      const isRefusal =
        reason === 'unauthorized' || reason === 'membershipRequired';
      if (isRefusal && get().account) {
        set({ accessPrompt: { reason, retryAction }, signInFailure: null });
      }
      if (reason === 'membershipRequired') {
        get().setMembership(false);
      }
      return reason;
    },

    dismissAccessPrompt: () => set({ accessPrompt: null }),

    setMembership: isPaidMember => {
      const { account } = get();
      if (!account || account.isPaidMember === isPaidMember) {
        return;
      }
      const updatedAccount = { ...account, isPaidMember };
      set({ account: updatedAccount });
      service
        .updateAccount(updatedAccount)
        .catch((error: unknown) =>
          console.warn('Saving the account failed', error),
        );
    },
  }));
}
