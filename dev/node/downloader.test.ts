import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createNodeDownloader } from './downloader';

/** Downloads from a server that answers with `respond`, over an existing file. */
async function runDownload(respond, overrides = {}) {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'chunk'), 'previous content');
  const server = createServer((_request, response) => respond(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const progress = [];
  try {
    const { status } = await createNodeDownloader(directory).download({
      url: `http://127.0.0.1:${server.address().port}/`,
      headers: {},
      destinationPath: 'chunk',
      timeoutMs: 10_000,
      signal: new AbortController().signal,
      onProgress: bytesWritten => progress.push(bytesWritten),
      ...overrides,
    });
    return {
      status,
      progress,
      content: readFileSync(join(directory, 'chunk'), 'utf8'),
    };
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

function sendPartialBody(response, onSent) {
  response.writeHead(200, { 'Content-Length': 10 }).write('abc', onSent);
}

it('replaces the destination and reports progress for status 200', async () => {
  const result = await runDownload(response => response.end('abc'));

  expect(result).toEqual({ status: 200, progress: [3], content: 'abc' });
});

it('replaces the destination and reports no progress for status 206', async () => {
  const result = await runDownload(response =>
    response.writeHead(206).end('abc'),
  );

  expect(result).toEqual({ status: 206, progress: [], content: 'abc' });
});

it('resolves with an error status and keeps the destination', async () => {
  const result = await runDownload(response =>
    response.writeHead(401).end('{}'),
  );

  expect(result).toEqual({
    status: 401,
    progress: [],
    content: 'previous content',
  });
});

it('rejects when the connection drops', async () => {
  const result = runDownload(response =>
    sendPartialBody(response, () => response.destroy()),
  );

  await expect(result).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('rejects when the body stalls for longer than timeoutMs', async () => {
  await expect(
    runDownload(sendPartialBody, { timeoutMs: 100 }),
  ).rejects.toThrow();
});

it('rejects on an abort', async () => {
  const controller = new AbortController();

  const result = runDownload(sendPartialBody, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
});
