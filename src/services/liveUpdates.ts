import { getFailureReason } from '@/api/errors';
import { listenToEvents, type EventListenerOptions } from '@/api/events';
import type { SessionService } from './session/sessionService';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type LiveUpdateService = ReturnType<typeof createLiveUpdateService>;

export function createLiveUpdateService(
  apiUrl: string,
  session: SessionService,
) {
  return {
    /** Stays connected, with exponential backoff, until `signal` aborts or the server refuses the user. */
    subscribe(userId: string, options: EventListenerOptions): void {
      const { signal } = options;
      let delayMs = MIN_RECONNECT_DELAY_MS;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      async function connect(): Promise<void> {
        try {
          await session.runAuthorized(userId, accessToken =>
            listenToEvents(apiUrl, accessToken, options),
          );
          delayMs = MIN_RECONNECT_DELAY_MS;
        } catch (error) {
          if (getFailureReason(error) === 'unauthorized') {
            return;
          }
        }
        if (!signal.aborted) {
          reconnectTimer = setTimeout(() => void connect(), delayMs);
          delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
        }
      }

      signal.addEventListener('abort', () => clearTimeout(reconnectTimer));
      void connect();
    },
  };
}
