import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useAppStore, useStores } from './appContext';

/** Listens to the server only while the screen has focus and the app is in the foreground, to spare the battery. */
export function useLiveUpdates(): void {
  const { startLiveUpdates, stopLiveUpdates } =
    useStores().liveUpdates.getState();
  // Signing in again replaces `account`, which reconnects with the new tokens.
  const account = useAppStore('session', state => state.account);
  useFocusEffect(
    useCallback(() => {
      if (account && AppState.currentState !== 'background') {
        startLiveUpdates();
      }
      const subscription = AppState.addEventListener('change', appState =>
        appState === 'active' ? startLiveUpdates() : stopLiveUpdates(),
      );
      return () => {
        subscription.remove();
        stopLiveUpdates();
      };
    }, [account, startLiveUpdates, stopLiveUpdates]),
  );
}
