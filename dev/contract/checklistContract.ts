import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type WebSocket from 'ws';

import type { components } from '@/api/generated';

import { expectError, type ContractContext, type Tokens } from './client';

type Entry = components['schemas']['ChecklistEntryRequest'];

const CHECKLIST_PATH = '/editions/E101/checklist';

function createEntry(fields: Partial<Entry> = {}): Entry {
  return {
    circleId: 1,
    colorIndex: 1,
    memo: '',
    updatedAt: '2026-12-01T09:30:00Z',
    ...fields,
  };
}

function createEntries(count: number): Entry[] {
  return Array.from({ length: count }, (_, index) =>
    createEntry({ circleId: index + 1 }),
  );
}

async function receiveEvent(socket: WebSocket): Promise<unknown> {
  const [message] = await once(socket, 'message');
  return JSON.parse(String(message));
}

export function defineChecklistTests(context: ContractContext): void {
  const getChecklist = (headers = {}, tokens = context.tokens) =>
    context.client.sendRequest<Entry[]>(CHECKLIST_PATH, { tokens, headers });
  const putChecklist = (json: unknown, headers = {}, tokens = context.tokens) =>
    context.client.sendRequest(CHECKLIST_PATH, {
      method: 'PUT',
      tokens,
      headers,
      json,
    });

  async function getRevision(tokens = context.tokens): Promise<number> {
    const { headers } = await getChecklist({}, tokens);
    return Number(headers.get('ETag')?.replaceAll('"', ''));
  }

  async function exportEntries(
    entries: unknown,
    exportId = randomUUID(),
    tokens = context.tokens,
  ) {
    const headers = {
      'If-Match': `"${await getRevision(tokens)}"`,
      'X-Export-Id': exportId,
    };
    return putChecklist(entries, headers, tokens);
  }

  async function subscribeToEvents({
    accessToken,
  }: Tokens): Promise<WebSocket> {
    const socket = await context.client.openEventSocket(
      JSON.stringify({ accessToken }),
    );
    expect(await receiveEvent(socket)).toEqual({ type: 'ready' });
    return socket;
  }

  it("starts empty at revision 0, whatever another edition's checklist holds", async () => {
    await exportEntries([createEntry()]);

    const reply = await context.client.sendRequest('/editions/E100/checklist', {
      tokens: context.tokens,
    });

    expect([reply.body, reply.headers.get('ETag')]).toEqual([[], '"0"']);
  });

  it('replaces all entries, and returns them by circle ID', async () => {
    await exportEntries([createEntry({ circleId: 1 })]);

    await exportEntries([
      createEntry({ circleId: 3, colorIndex: 9 }),
      createEntry({ circleId: 2 }),
    ]);

    expect((await getChecklist()).body).toEqual([
      createEntry({ circleId: 2 }),
      createEntry({ circleId: 3, colorIndex: 9 }),
    ]);
  });

  it.each([
    [
      'quotes, emoji and control characters',
      ' "新刊" \'2冊\' \\ 🔥\r\n\t\u0000 ',
    ],
    ['500 code points', '🔥'.repeat(500)],
  ])('keeps a memo of %s unchanged', async (_, memo) => {
    await exportEntries([createEntry({ memo })]);

    expect((await getChecklist()).body[0]?.memo).toBe(memo);
  });

  it('returns updatedAt in UTC', async () => {
    await exportEntries([
      createEntry({ updatedAt: '2026-12-01T09:30:00.123+09:00' }),
    ]);

    expect((await getChecklist()).body[0]?.updatedAt).toBe(
      '2026-12-01T00:30:00.123000Z',
    );
  });

  it('increments the revision even when the entries are the same', async () => {
    await exportEntries([]);
    const revision = await getRevision();

    const reply = await exportEntries([]);

    expect([reply.status, reply.headers.get('ETag')]).toEqual([
      204,
      `"${revision + 1}"`,
    ]);
  });

  it('accepts a weak If-Match', async () => {
    const reply = await putChecklist([], {
      'If-Match': `W/"${await getRevision()}"`,
    });

    expect(reply.status).toBe(204);
  });

  it('refuses a stale If-Match and keeps the entries', async () => {
    const staleRevision = await getRevision();
    await exportEntries([createEntry()]);

    const reply = await putChecklist([], { 'If-Match': `"${staleRevision}"` });

    expectError(reply, 412, 'checklist_changed');
    expect((await getChecklist()).body).toEqual([createEntry()]);
  });

  it('requires If-Match', async () => {
    expectError(await putChecklist([]), 428, 'precondition_required');
  });

  it('refuses a wildcard If-Match', async () => {
    expectError(
      await putChecklist([], { 'If-Match': '*' }),
      422,
      'invalid_request',
    );
  });

  it.each([
    ['color 0', [createEntry({ colorIndex: 0 })]],
    ['color 10', [createEntry({ colorIndex: 10 })]],
    ['a memo of 501 code points', [createEntry({ memo: 'a'.repeat(501) })]],
    ['a lone surrogate', [createEntry({ memo: '\ud83d' })]],
    [
      'a time without a zone',
      [createEntry({ updatedAt: '2026-12-01T09:30:00' })],
    ],
    ['a repeated circle ID', [createEntry(), createEntry()]],
    ['40,001 entries', createEntries(40_001)],
    ['an object instead of a list', {}],
  ])('refuses %s', async (_, entries) => {
    expectError(await exportEntries(entries), 422, 'invalid_request');
  });

  it('reports a recorded export ID, even after later exports', async () => {
    const exportId = randomUUID();
    await exportEntries([], exportId);
    await exportEntries([]);

    const { headers } = await getChecklist({ 'X-Export-Id': exportId });

    expect(headers.get('X-Export-Id')).toBe(exportId);
  });

  it('does not report the ID of a refused export', async () => {
    const exportId = randomUUID();
    await putChecklist([], { 'If-Match': '"999999"', 'X-Export-Id': exportId });

    const { headers } = await getChecklist({ 'X-Export-Id': exportId });

    expect(headers.get('X-Export-Id')).toBeNull();
  });

  it("shows neither another account's entries nor its export ID", async () => {
    const exportId = randomUUID();
    await exportEntries([]);
    await exportEntries([createEntry()], exportId, context.otherTokens);

    const reply = await getChecklist({ 'X-Export-Id': exportId });

    expect([reply.body, reply.headers.get('X-Export-Id')]).toEqual([[], null]);
  });

  it("announces the account's own changes only", async () => {
    const revision = await getRevision();
    const socket = await subscribeToEvents(context.tokens);
    const event = receiveEvent(socket);

    await context.client.sendRequest('/editions/E100/checklist', {
      method: 'PUT',
      tokens: context.otherTokens,
      headers: { 'If-Match': '"0"' },
      json: [],
    });
    await exportEntries([]);

    expect(await event).toEqual({
      type: 'checklistChanged',
      editionId: 'E101',
      revision: revision + 1,
    });
    socket.close();
  });

  it.each(['{"accessToken":"unknown"}', 'not JSON'])(
    'closes /events with 4401 after the message %s',
    async message => {
      const socket = await context.client.openEventSocket(message);

      const [code] = await once(socket, 'close');

      expect(code).toBe(4401);
    },
  );
}
