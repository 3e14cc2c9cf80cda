import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from './appContext';

/** Saves memo drafts when the app leaves the foreground, where the system can kill it. */
export function useFlushMemosInBackground(): void {
  const flushMemos = useAppStore('memoDrafts', state => state.flushMemos);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        void flushMemos();
      }
    });
    return () => subscription.remove();
  }, [flushMemos]);
}
