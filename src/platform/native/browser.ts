import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { Browser } from '../types';

const REDIRECT_URI = 'meguri://auth/callback';

export function createNativeBrowser(): Browser {
  return {
    redirectUri: REDIRECT_URI,
    async openAuthSession(url) {
      const result = await InAppBrowser.openAuth(url, REDIRECT_URI, {
        // iOS: shares no cookies with Safari, so the system asks for no consent.
        ephemeralWebSession: true,
        // Android: keeps the page open while the user switches to a mail app or a password manager.
        showInRecents: true,
      });
      return result.type === 'success' ? result.url : null;
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
