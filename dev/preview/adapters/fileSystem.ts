import { unzipSync } from 'fflate';

import type { FileSystem, UnzipOptions } from '@/platform/types';

import { assertFileUriAvailable, getDeviceState } from '../device';
import { type Entry, FILES_URL_PREFIX } from '../storage/entries';
import type { FileTree } from '../storage/fileTree';

const FILES_PER_TRANSACTION = 250;

async function extractArchive(
  fileTree: FileTree,
  archive: Blob,
  destinationDirectory: string,
  options: UnzipOptions,
): Promise<void> {
  const files = Object.entries(
    unzipSync(new Uint8Array(await archive.arrayBuffer()), {
      filter: file => !file.name.endsWith('/'),
    }),
  );
  for (let start = 0; start < files.length; start += FILES_PER_TRANSACTION) {
    options.signal.throwIfAborted();
    const batch = files.slice(start, start + FILES_PER_TRANSACTION);
    await fileTree.writeEntries(
      new Map<string, Entry>(
        batch.map(([name, content]) => [
          `${destinationDirectory}/${name}`,
          { kind: 'file', content },
        ]),
      ),
    );
    batch.forEach((_, index) => {
      options.onProgress((start + index + 1) / files.length);
    });
  }
}

export function createFileSystem(fileTree: FileTree): FileSystem {
  return {
    getUri(path) {
      assertFileUriAvailable();
      return location.origin + FILES_URL_PREFIX + encodeURI(path);
    },
    getFileSize: path => fileTree.getSize(path),
    getFreeBytes: () => Promise.resolve(getDeviceState().freeBytes),
    readText: async path => (await fileTree.readFile(path)).text(),
    listDirectory: path => fileTree.listDirectory(path),
    createDirectory: path =>
      fileTree.writeEntries(new Map([[path, { kind: 'directory' }]])),
    remove: path => fileTree.remove(path),
    moveFile: (sourcePath, destinationPath) =>
      fileTree.moveFile(sourcePath, destinationPath),

    async appendFile(sourcePath, destinationPath) {
      const source = await fileTree.readFile(sourcePath);
      const destination = await fileTree.getEntry(destinationPath);
      const content =
        destination?.kind === 'file'
          ? new Blob([destination.content, source])
          : source;
      await fileTree.writeEntry(destinationPath, { kind: 'file', content });
    },

    async computeSha256(path) {
      const bytes = await (await fileTree.readFile(path)).arrayBuffer();
      const digest = await crypto.subtle.digest('SHA-256', bytes);
      return new Uint8Array(digest).toHex();
    },

    async unzip(archivePath, destinationDirectory, options) {
      const archive = await fileTree.readFile(archivePath);
      await extractArchive(fileTree, archive, destinationDirectory, options);
    },
  };
}
