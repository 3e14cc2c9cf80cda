// Serves stored files to image elements, with or without a network.
import { FILES_URL_PREFIX, openEntries } from './entries';

// The DOM type library lacks the service worker scope.
declare const self: {
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
  addEventListener(type: 'install' | 'message', listener: () => void): void;
  addEventListener(
    type: 'fetch',
    listener: (event: {
      request: Request;
      respondWith(response: Promise<Response>): void;
    }) => void,
  ): void;
};

const entriesPromise = openEntries();

async function readFileResponse(path: string): Promise<Response> {
  const entry = await (await entriesPromise).get('entries', path);
  return entry?.kind === 'file'
    ? new Response(entry.content)
    : new Response(null, { status: 404 });
}

self.addEventListener('install', () => void self.skipWaiting());

// A page starts uncontrolled on its first load and after a hard reload.
self.addEventListener('message', () => void self.clients.claim());

self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(FILES_URL_PREFIX)) {
    const path = decodeURI(pathname.slice(FILES_URL_PREFIX.length));
    event.respondWith(readFileResponse(path));
  }
});
