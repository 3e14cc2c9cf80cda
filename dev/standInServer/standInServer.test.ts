import { once } from 'node:events';
import { get } from 'node:http';

import WebSocket from 'ws';

import { createFixtureEdition } from '../sampleEditions/fixtureEdition';
import { startStandInServer } from './standInServer';

const edition = createFixtureEdition();
const CHECKLIST_PATH = '/editions/E101/checklist';
const ENTRY = {
  circleId: 7,
  colorIndex: 2,
  memo: '',
  updatedAt: '2026-12-01T00:00:00Z',
};

let server;
let tokens;

beforeEach(async () => {
  server = await startStandInServer({ editions: [edition] });
  tokens = server.issueTokens();
});

afterEach(() => server.stop());

function sendRequest(path, { headers = {}, ...init } = {}) {
  return fetch(server.url + path, {
    ...init,
    headers: {
      Authorization: `Bearer ${tokens.accessToken}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
}

async function getStatus(path, init = {}) {
  const response = await sendRequest(path, init);
  await response.arrayBuffer();
  return response.status;
}

function putEntry() {
  return sendRequest(CHECKLIST_PATH, {
    method: 'PUT',
    headers: { 'If-Match': '"0"', 'X-Export-Id': 'export-1' },
    body: JSON.stringify([ENTRY]),
  });
}

function getRefreshStatus() {
  const body = JSON.stringify({ refreshToken: tokens.refreshToken });
  return getStatus('/auth/refresh', { method: 'POST', body });
}

async function openArchiveStream() {
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  const [stream] = await once(
    get(`${server.url}/editions/E101/data`, { headers }),
    'response',
  );
  return stream;
}

describe('faults', () => {
  it('applies a fault to `count` matching requests after `skipCount`', async () => {
    server.injectFault(
      { type: 'status', status: 503 },
      { path: '/editions', skipCount: 1, count: 2 },
    );

    const statuses = [];
    for (const path of [
      '/editions',
      '/health',
      '/editions',
      '/editions',
      '/editions',
    ]) {
      statuses.push(await getStatus(path));
    }

    expect(statuses).toEqual([200, 200, 503, 503, 200]);
  });

  it('stops applying a removed fault', async () => {
    const removeFault = server.injectFault(
      { type: 'status', status: 403 },
      { count: Infinity },
    );

    removeFault();

    expect(await getStatus('/editions')).toBe(200);
  });

  it('lets a later request overtake a delayed one', async () => {
    server.injectFault(
      { type: 'delay', durationMs: 60_000 },
      { path: '/editions' },
    );

    const firstStatus = await Promise.race([
      getStatus('/editions'),
      getStatus('/unknown'),
    ]);

    expect(firstStatus).toBe(404);
  });

  it('runs a callback before it handles the request', async () => {
    server.injectFault({
      type: 'callback',
      run: () => server.setChecklist('E101', []),
    });

    expect((await putEntry()).status).toBe(412);
  });

  it('applies a PUT whose reply is lost', async () => {
    server.injectFault({ type: 'lostReply' });

    await expect(putEntry()).rejects.toThrow('fetch failed');

    expect(server.getChecklist('E101')).toEqual({
      revision: 1,
      entries: [ENTRY],
      exportIds: ['export-1'],
    });
  });

  it('does not apply a lost request', async () => {
    server.injectFault({ type: 'lostRequest' });

    await expect(putEntry()).rejects.toThrow('fetch failed');

    expect(server.getChecklist('E101').revision).toBe(0);
  });

  it('answers as a captive portal without applying the request', async () => {
    server.injectFault({ type: 'captivePortal' });

    const response = await putEntry();

    expect(response.status).toBe(200);
    expect(await response.text()).toContain('<!doctype html>');
    expect(server.getChecklist('E101').revision).toBe(0);
  });

  it.each([0, 1000])(
    'drops the connection after %d bytes of the body',
    async afterBytes => {
      server.injectFault({ type: 'dropConnection', afterBytes });
      let receivedSize = 0;

      const stream = await openArchiveStream();
      stream.on('data', chunk => (receivedSize += chunk.length));
      const [error] = await once(stream, 'error');

      expect([error.code, receivedSize]).toEqual(['ECONNRESET', afterBytes]);
    },
  );

  it('keeps a stalled reply incomplete', async () => {
    server.injectFault({ type: 'stall', afterBytes: 10 });

    const stream = await openArchiveStream();
    const [chunk] = await once(stream, 'data');

    expect([chunk.length, stream.complete]).toEqual([10, false]);
  });

  it('sends a throttled body whole', async () => {
    server.injectFault({ type: 'throttle', bytesPerSecond: 100_000 });

    const response = await sendRequest('/editions/E101/data');

    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      edition.archives.data.content,
    );
  });

  it('corrupts one byte of one reply', async () => {
    server.injectFault({ type: 'corruptBody' });

    const response = await sendRequest('/editions/E101/data');

    const body = Buffer.from(await response.arrayBuffer());
    const { content } = edition.archives.data;
    expect(body.filter((byte, index) => byte !== content[index])).toHaveLength(
      1,
    );
  });

  it('ignores Range without range support', async () => {
    server.injectFault({ type: 'noRange' });

    expect(
      await getStatus('/editions/E101/data', {
        headers: { Range: 'bytes=5-9' },
      }),
    ).toBe(200);
  });

  it('is unreachable only while offline', async () => {
    server.setOffline(true);
    await expect(sendRequest('/health')).rejects.toThrow('fetch failed');

    server.setOffline(false);

    expect(await getStatus('/health')).toBe(200);
  });
});

describe('controls', () => {
  it('keeps the refresh token when access tokens expire', async () => {
    server.expireAccessTokens();

    expect([await getStatus('/editions'), await getRefreshStatus()]).toEqual([
      401, 200,
    ]);
  });

  it('refuses both tokens after a revocation', async () => {
    server.revokeTokens();

    expect([await getStatus('/editions'), await getRefreshStatus()]).toEqual([
      401, 401,
    ]);
  });

  it('returns a redirect with a code and the state from submitSignIn', async () => {
    const query = new URLSearchParams({
      redirect_uri: 'meguri://auth/callback',
      state: 'state-1',
      code_challenge: 'a'.repeat(43),
      code_challenge_method: 'S256',
    });

    const redirectUrl = await server.submitSignIn(
      `${server.url}/auth/start?${query}`,
    );

    expect(redirectUrl).toMatch(
      /^meguri:\/\/auth\/callback\?code=[\w-]+&state=state-1$/,
    );
  });

  it('announces a published edition', async () => {
    const socket = new WebSocket(`${server.url}/events`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ accessToken: tokens.accessToken }));
    await once(socket, 'message');

    server.publishEdition(edition);

    const [message] = await once(socket, 'message');
    expect(JSON.parse(message)).toEqual({
      type: 'editionPublished',
      editionId: 'E101',
    });
  });

  it('logs each request with its reply', async () => {
    await getStatus('/editions/E101/cuts', { headers: { Range: 'bytes=5-9' } });

    expect(server.requests).toMatchObject([
      {
        method: 'GET',
        path: '/editions/E101/cuts',
        headers: { range: 'bytes=5-9' },
        status: 206,
        responseSize: 5,
      },
    ]);
  });
});
