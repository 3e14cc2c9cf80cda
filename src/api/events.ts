import { z } from 'zod';
import { REQUEST_TIMEOUT_MS, type Schemas } from './client';
import { ApiError } from './errors';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type ServerEvent = Schemas[
  'ReadyEvent' | 'EditionPublishedEvent' | 'ChecklistChangedEvent'];

const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('editionPublished'), editionId: z.string() }),
  z.object({
    type: z.literal('checklistChanged'),
    editionId: z.string(),
    revision: z.int(),
  }),
]) satisfies z.ZodType<ServerEvent>;

export interface EventListenerOptions {
  signal: AbortSignal;
  onEvent: (event: ServerEvent) => void;
}

/**
 * Holds one WebSocket open. Resolves when `signal` aborts or an accepted connection closes,
 * and rejects with an ApiError when the connection ends before the server accepts it.
 */
export function listenToEvents(
  apiUrl: string,
  accessToken: string,
  { signal, onEvent }: EventListenerOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    const closeSocket = () => socket.close();
    const readyTimeout = setTimeout(closeSocket, REQUEST_TIMEOUT_MS);
    let isAccepted = false;
    signal.addEventListener('abort', closeSocket);

    socket.onopen = () => {
      // Android ignores `close` while the socket is connecting.
      if (signal.aborted) {
        closeSocket();
        return;
      }
      const message: Schemas['AuthenticationMessage'] = { accessToken };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      const event = parseEvent(String(data));
      if (event && !signal.aborted) {
        clearTimeout(readyTimeout);
        isAccepted = true;
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      clearTimeout(readyTimeout);
      signal.removeEventListener('abort', closeSocket);
      if (isAccepted || signal.aborted) {
        resolve();
      } else {
        const isRefused = code === UNAUTHORIZED_CLOSE_CODE;
        const message = `/events closed with code ${code}`;
        reject(new ApiError(isRefused ? 'unauthorized' : 'offline', message));
      }
    };
  });
}

/** Returns null for a message that this version of the app does not know. */
function parseEvent(message: string): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
