import type { Remote } from 'comlink';

import { assertStorageWritable } from '../device';
import {
  assertParentExists,
  type Entry,
  type EntryDatabase,
  getAncestorPaths,
  getChildPrefix,
  getDescendantRange,
} from './entries';
import type { SqliteWorker } from './sqliteWorker';

/** The preview's disk: files and directories in IndexedDB, database pages in OPFS. */
export class FileTree {
  constructor(
    private readonly entriesPromise: Promise<EntryDatabase>,
    private readonly sqlite: Remote<SqliteWorker>,
  ) {}

  async getEntry(path: string): Promise<Entry | undefined> {
    return (await this.entriesPromise).get('entries', path);
  }

  async getSize(path: string): Promise<number | null> {
    const entry = await this.getEntry(path);
    switch (entry?.kind) {
      case 'file':
        return new Blob([entry.content]).size;
      case 'database':
        return this.sqlite.getSize(entry.poolFileName);
      default:
        return null;
    }
  }

  async readFile(path: string): Promise<Blob> {
    const entry = await this.getEntry(path);
    if (entry?.kind !== 'file') {
      throw new Error(`No file exists at ${path}`);
    }
    return new Blob([entry.content]);
  }

  async listDirectory(path: string): Promise<string[]> {
    const entries = await this.entriesPromise;
    const paths = await entries.getAllKeys('entries', getDescendantRange(path));
    const prefixLength = getChildPrefix(path).length;
    return paths
      .map(descendantPath => descendantPath.slice(prefixLength))
      .filter(name => !name.includes('/'));
  }

  /** The parent directory must exist. */
  async writeEntry(path: string, entry: Entry): Promise<void> {
    assertStorageWritable();
    const entries = await this.entriesPromise;
    await assertParentExists(entries, path);
    await entries.put('entries', entry, path);
  }

  /** Writes the entries in one transaction, and creates their parent directories. */
  async writeEntries(entryByPath: Map<string, Entry>): Promise<void> {
    assertStorageWritable();
    const directoryPaths = new Set(
      [...entryByPath.keys()].flatMap(getAncestorPaths),
    );
    const entries = await this.entriesPromise;
    const { store, done } = entries.transaction('entries', 'readwrite');
    await Promise.all([
      ...[...directoryPaths].map(path =>
        store.put({ kind: 'directory' }, path),
      ),
      ...[...entryByPath].map(([path, entry]) => store.put(entry, path)),
      done,
    ]);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    assertStorageWritable();
    const entries = await this.entriesPromise;
    await assertParentExists(entries, destinationPath);
    const { store, done } = entries.transaction('entries', 'readwrite');
    const entry = await store.get(sourcePath);
    if (entry === undefined || entry.kind === 'directory') {
      throw new Error(`No file exists at ${sourcePath}`);
    }
    // add rejects an existing destinationPath.
    await Promise.all([
      store.add(entry, destinationPath),
      store.delete(sourcePath),
      done,
    ]);
  }

  async remove(path: string): Promise<void> {
    const entries = await this.entriesPromise;
    const descendantRange = getDescendantRange(path);
    const { store, done } = entries.transaction('entries', 'readwrite');
    const poolFileNames: string[] = [];
    for await (const cursor of store.index('poolFileName')) {
      const { primaryKey } = cursor;
      if (primaryKey === path || descendantRange.includes(primaryKey)) {
        poolFileNames.push(cursor.key);
      }
    }
    await Promise.all([
      store.delete(path),
      store.delete(descendantRange),
      done,
    ]);
    await Promise.all(poolFileNames.map(name => this.sqlite.remove(name)));
  }
}
