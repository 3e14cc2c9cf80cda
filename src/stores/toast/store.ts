import { createStore } from 'zustand';

export const TOAST_DURATION_MS = 4000;

export interface ToastContent {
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

export type ToastStore = ReturnType<typeof createToastStore>;

export function createToastStore() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>()((set, get) => ({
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
}
