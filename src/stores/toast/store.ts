import { createStore } from 'zustand';
import type { ChecklistStore } from '../checklist/types';

export const TOAST_DURATION_MS = 4000;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Hides the toast as soon as this circle's Undo is cancelled. */
  undoCircleId?: number;
}

export interface ToastState {
  toast: ToastContent | null;
  /** Replaces the current toast. */
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
}

export function createToastStore(checklistStore: ChecklistStore) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const store = createStore<ToastState>()((set, get) => ({
    toast: null,
    showToast: toast => {
      clearTimeout(timer);
      timer = setTimeout(get().hideToast, TOAST_DURATION_MS);
      set({ toast });
    },
    hideToast: () => {
      clearTimeout(timer);
      set({ toast: null });
    },
  }));

  // A toast's Retry or Undo writes to the current user and edition, so it must not outlive them.
  checklistStore.subscribe(({ scope }, previous) => {
    if (scope !== previous.scope) {
      store.getState().hideToast();
    }
  });
  return store;
}
