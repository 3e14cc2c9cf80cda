import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

/** The URL prefix under which the service worker serves files. */
export const FILES_URL_PREFIX = '/files/';

export type Entry =
  | { kind: 'directory' }
  | { kind: 'file'; content: Blob | Uint8Array<ArrayBuffer> }
  | { kind: 'database'; poolFileName: string };

interface EntrySchema extends DBSchema {
  entries: { key: string; value: Entry; indexes: { poolFileName: string } };
}

export type EntryDatabase = IDBPDatabase<EntrySchema>;

/** The file tree, keyed by path. A database's pages are in the OPFS pool. */
export function openEntries(): Promise<EntryDatabase> {
  return openDB<EntrySchema>('files', 1, {
    upgrade(database) {
      database
        .createObjectStore('entries')
        .createIndex('poolFileName', 'poolFileName');
    },
  });
}

export function getDescendantRange(path: string): IDBKeyRange {
  const prefix = getChildPrefix(path);
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function getChildPrefix(path: string): string {
  return path === '' ? '' : `${path}/`;
}

/** Returns ['a', 'a/b'] for 'a/b/c'. */
export function getAncestorPaths(path: string): string[] {
  const segments = path.split('/');
  return segments
    .slice(1)
    .map((_, index) => segments.slice(0, index + 1).join('/'));
}

export async function assertParentExists(
  entries: EntryDatabase,
  path: string,
): Promise<void> {
  const parentPath = getAncestorPaths(path).at(-1);
  if (
    parentPath !== undefined &&
    !(await entries.count('entries', parentPath))
  ) {
    throw new Error(`The directory ${parentPath} does not exist`);
  }
}
