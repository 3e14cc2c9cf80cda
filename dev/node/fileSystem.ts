import { createHash } from 'node:crypto';
import {
  createReadStream,
  existsSync,
  mkdirSync,
  writeFileSync,
} from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { openPromise as openZip } from 'yauzl';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { FileSystem, UnzipOptions } from '@/platform/types';

export function createNodeFileSystem(directory: string): FileSystem {
  const resolvePath = (path: string) => join(directory, path);
  const enqueueUnzip = createSerialQueue();

  return {
    getUri: path => pathToFileURL(resolvePath(path)).href,
    async getFileSize(path) {
      if (!existsSync(resolvePath(path))) {
        return null;
      }
      const stats = await fs.stat(resolvePath(path));
      return stats.isFile() ? stats.size : null;
    },
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(directory);
      return bavail * bsize;
    },
    readText: path => fs.readFile(resolvePath(path), 'utf8'),
    async listDirectory(path) {
      return existsSync(resolvePath(path))
        ? [...(await fs.readdir(resolvePath(path)))]
        : [];
    },
    async createDirectory(path) {
      await fs.mkdir(resolvePath(path), { recursive: true });
    },
    remove: path => fs.rm(resolvePath(path), { recursive: true, force: true }),
    async moveFile(sourcePath, destinationPath) {
      // Unlike rename, link refuses a directory and an existing destination.
      await fs.link(resolvePath(sourcePath), resolvePath(destinationPath));
      await fs.unlink(resolvePath(sourcePath));
    },
    async appendFile(sourcePath, destinationPath) {
      const bytes = await fs.readFile(resolvePath(sourcePath));
      await fs.appendFile(resolvePath(destinationPath), bytes);
    },
    async computeSha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(path)), hash);
      return hash.digest('hex');
    },
    unzip: (archivePath, destinationDirectory, options) =>
      enqueueUnzip(() =>
        unzip(
          resolvePath(archivePath),
          resolvePath(destinationDirectory),
          options,
        ),
      ),
  };
}

async function unzip(
  archivePath: string,
  destinationDirectory: string,
  { signal, onProgress }: UnzipOptions,
) {
  const archive = await openZip(archivePath);
  for await (const entry of archive.eachEntry()) {
    signal.throwIfAborted();
    if (!entry.fileName.endsWith('/')) {
      const path = join(destinationDirectory, entry.fileName);
      const stream = await archive.openReadStreamPromise(entry);
      // Synchronous calls cost less than a round trip to the thread pool for each small file.
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, Buffer.concat(await stream.toArray()));
    }
    onProgress(archive.entriesRead / archive.entryCount);
  }
  signal.throwIfAborted();
}
