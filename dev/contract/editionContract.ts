import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import type { components } from '@/api/generated';

import type { ArchiveKind } from '../sampleEditions/archives';
import { createFixtureRows } from '../sampleEditions/fixtureEdition';
import testLogins from '../testLogins.json';
import { expectError, type ContractContext } from './client';
import { EDITIONS, PREVIEW_ORIGIN } from './targets';

type Schemas = components['schemas'];

const ARCHIVE_KINDS = ['data', 'cuts', 'items'] as const;
const EDITION_PATHS = [...ARCHIVE_KINDS, 'checklist'].map(
  name => `/editions/E101/${name}`,
);
const expectedRows = createFixtureRows(EDITIONS.E101);

export function defineEditionTests(context: ContractContext): void {
  const listEditions = () =>
    context.client.sendRequest<Schemas['EditionResponse'][]>('/editions', {
      tokens: context.tokens,
    });
  const getArchive = (kind: ArchiveKind, headers = {}, method = 'GET') =>
    context.client.sendRequest(`/editions/E101/${kind}`, {
      tokens: context.tokens,
      headers,
      method,
    });

  async function readArchive<Row>(kind: ArchiveKind) {
    const files = unzipSync((await getArchive(kind)).content);
    const readJson = (path: string) =>
      JSON.parse(new TextDecoder().decode(files[path]));
    const manifest = readJson('manifest.json');
    const directory = kind === 'data' ? 'circles' : kind;
    const pages = Array.from(
      { length: manifest.pageCount ?? 0 },
      (_, index): Row[] => readJson(`${directory}/${index}.json`),
    );
    return { paths: Object.keys(files), manifest, pages, rows: pages.flat() };
  }

  it.each(['/editions', ...EDITION_PATHS])(
    'requires a token for %s',
    async path => {
      expectError(await context.client.sendRequest(path), 401, 'unauthorized');
    },
  );

  it.each(['/editions', ...EDITION_PATHS])(
    'requires a membership for %s',
    async path => {
      const login = testLogins.find(({ isPaidMember }) => !isPaidMember);
      const tokens =
        login && (await context.client.signIn(login.email, login.password));

      expectError(
        await context.client.sendRequest(path, { tokens }),
        403,
        'membership_required',
      );
    },
  );

  it.each(EDITION_PATHS)(
    'answers 404 for %s of an unknown edition',
    async path => {
      const reply = await context.client.sendRequest(
        path.replace('E101', 'E999'),
        {
          tokens: context.tokens,
        },
      );

      expectError(reply, 404, 'not_found');
    },
  );

  it('lists the editions, newest first', async () => {
    expect((await listEditions()).body).toMatchObject([
      {
        id: 'E101',
        title: 'Winter Comic Fair 101',
        days: 2,
        dates: ['2026-12-26', '2026-12-27'],
        circleCount: 160,
      },
      { id: 'E100', days: 4, circleCount: 20 },
    ]);
  });

  it.each(ARCHIVE_KINDS)(
    'serves the %s archive that the list describes',
    async kind => {
      const [edition] = (await listEditions()).body;

      const { content, headers } = await getArchive(kind);

      const sha256 = createHash('sha256').update(content).digest('hex');
      const files = Object.values(unzipSync(content));
      expect(headers.get('ETag')).toBe(`"${sha256}"`);
      expect(edition?.archives[kind]).toEqual({
        size: content.length,
        unpackedSize: files.reduce((size, file) => size + file.length, 0),
        sha256,
        version: expect.any(String),
      });
    },
  );

  it('describes the venue in the data manifest', async () => {
    const { editionId, title, dates, areas, blocks } = expectedRows;

    const { manifest, paths } = await readArchive('data');

    expect(manifest).toEqual({
      ...{ formatVersion: 1, circleCount: 160, pageCount: 2 },
      ...{ editionId, title, dates, areas, blocks },
    });
    expect(paths).toEqual(
      expect.arrayContaining(areas.map(area => area.mapImagePath)),
    );
  });

  it('pages the circles in venue order', async () => {
    const { pages, rows } = await readArchive<Schemas['CircleRow']>('data');

    expect(pages.map(page => page.length)).toEqual([100, 60]);
    expect(
      rows.map(row => ({
        ...row,
        cutPath: row.cutPath?.replace('.webp', '.png') ?? null,
      })),
    ).toEqual(expectedRows.circles);
  });

  it('holds exactly the cuts that the circles name', async () => {
    const { rows } = await readArchive<Schemas['CircleRow']>('data');

    const { paths, manifest } = await readArchive('cuts');

    const cutPaths = rows.flatMap(row => row.cutPath ?? []);
    expect(new Set(paths)).toEqual(new Set(['manifest.json', ...cutPaths]));
    expect(manifest).toEqual({
      formatVersion: 1,
      editionId: 'E101',
      cutCount: cutPaths.length,
    });
  });

  it('holds the items of the circles that have a space', async () => {
    const omitId = (item: Schemas['ItemRow']) => ({ ...item, id: undefined });

    const { rows, manifest } = await readArchive<Schemas['ItemRow']>('items');

    expect(new Set(rows.map(omitId))).toEqual(
      new Set(expectedRows.items.map(omitId)),
    );
    expect(manifest.itemCount).toBe(rows.length);
  });

  it('answers HEAD with the size and no body', async () => {
    const { content } = await getArchive('data');

    const reply = await getArchive('data', {}, 'HEAD');

    expect(reply.headers.get('Content-Length')).toBe(String(content.length));
    expect(reply.headers.get('Accept-Ranges')).toBe('bytes');
    expect(reply.content).toHaveLength(0);
  });

  it('serves a range when If-Range matches', async () => {
    const { content, headers } = await getArchive('data');

    const reply = await getArchive('data', {
      Range: 'bytes=10-19',
      'If-Range': headers.get('ETag'),
    });

    expect(reply.status).toBe(206);
    expect(reply.headers.get('Content-Range')).toBe(
      `bytes 10-19/${content.length}`,
    );
    expect(reply.content).toEqual(content.subarray(10, 20));
  });

  it.each(['bytes=10-', 'bytes=10-99999999'])(
    'ends the range %s at the last byte',
    async range => {
      const { content } = await getArchive('data');

      const reply = await getArchive('data', { Range: range });

      expect(reply.content.equals(content.subarray(10))).toBe(true);
    },
  );

  it('serves the whole archive when If-Range is stale', async () => {
    const reply = await getArchive('data', {
      Range: 'bytes=10-19',
      'If-Range': '"stale"',
    });

    expect(reply.status).toBe(200);
  });

  it('refuses a range that starts at the end', async () => {
    const { content } = await getArchive('data');

    const reply = await getArchive('data', {
      Range: `bytes=${content.length}-`,
    });

    expectError(reply, 416, 'requested_range_not_satisfiable');
  });

  it("exposes the app's headers to the preview origin", async () => {
    const { headers } = await getArchive('data', { Origin: PREVIEW_ORIGIN });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(PREVIEW_ORIGIN);
    expect(headers.get('Access-Control-Expose-Headers')?.split(/, ?/)).toEqual(
      expect.arrayContaining(['ETag', 'X-Export-Id', 'Content-Range']),
    );
  });
}
