import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from './appContext';

/** Listens to the server only while the screen has focus and the app is in the foreground, to spare the battery. */
export function useLiveUpdates(): void {
  const startLiveUpdates = useAppStore(
    'liveUpdates',
    state => state.startLiveUpdates,
  );
  // Signing in again replaces `account`, which reconnects with the new tokens.
  const account = useAppStore('session', state => state.account);
  useFocusEffect(
    useCallback(() => {
      if (!account) {
        return;
      }
      let disconnect =
        AppState.currentState === 'background' ? null : startLiveUpdates();
      const subscription = AppState.addEventListener('change', appState => {
        disconnect?.();
        disconnect = appState === 'active' ? startLiveUpdates() : null;
      });
      return () => {
        subscription.remove();
        disconnect?.();
      };
    }, [account, startLiveUpdates]),
  );
}
