import type { Browser } from '@/platform/types';

const CLOSED_POLL_INTERVAL_MS = 200;

function openAuthSession(url: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const popup = window.open(url, 'sign-in', 'popup,width=390,height=760');
    if (popup === null) {
      reject(new Error('The browser blocked the sign-in popup'));
      return;
    }
    const endSession = (redirectUrl: string | null) => {
      clearInterval(closedPoll);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(redirectUrl);
    };
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === popup && event.origin === location.origin) {
        endSession(event.data);
      }
    };
    // A window emits no event to its opener when the user closes it.
    const closedPoll = setInterval(() => {
      if (popup.closed) {
        endSession(null);
      }
    }, CLOSED_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

export function createBrowser(): Browser {
  return {
    redirectUri: `${location.origin}/auth-callback.html`,
    openAuthSession,
    openUrl(url) {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
  };
}
