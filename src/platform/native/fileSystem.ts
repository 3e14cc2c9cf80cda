import {
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
} from '@dr.pogodin/react-native-fs';
import { File, FileMode, Paths } from 'expo-file-system';
import { createSerialQueue } from '../createSerialQueue';
import type { FileSystem } from '../types';
import { getAbsolutePath, removeIfExists } from './paths';
import { unzipArchive } from './unzipArchive';

/**
 * File contents go through expo-file-system, since react-native-fs passes them as base64.
 * Operations on whole directories go through react-native-fs, which runs them off the JavaScript thread.
 */
export function createNativeFileSystem(): FileSystem {
  const documentDirectory = Paths.document;
  const getFile = (path: string) => new File(documentDirectory, path);
  const documentUri = documentDirectory.uri;
  const enqueueUnzip = createSerialQueue();

  return {
    // Lists call this for every cut, so it creates no native object.
    getUri: path => Paths.join(documentUri, path),
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    // react-native-fs's getFSInfo counts blocks that Android reserves for the system.
    getFreeBytes: async () => Paths.availableDiskSpace,
    readText: async path => getFile(path).text(),
    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      return (await exists(absolutePath)) ? readdir(absolutePath) : [];
    },
    // Android's backups follow res/xml/backup_rules.xml instead.
    createDirectory: path =>
      mkdir(getAbsolutePath(path), { NSURLIsExcludedFromBackupKey: true }),
    remove: path => removeIfExists(getAbsolutePath(path)),
    moveFile: (sourcePath, destinationPath) =>
      moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
    appendFile: async (sourcePath, destinationPath) =>
      appendFile(getFile(sourcePath), getFile(destinationPath)),
    computeSha256: path => hash(getAbsolutePath(path), 'sha256'),
    unzip: (archivePath, destinationDirectory, options) =>
      enqueueUnzip(() =>
        unzipArchive(
          getAbsolutePath(archivePath),
          getAbsolutePath(destinationDirectory),
          options,
        ),
      ),
  };
}

/** Uses a handle: on iOS, `write` with `append` raises an Objective-C exception when the disk is full. */
async function appendFile(source: File, destination: File) {
  const bytes = await source.bytes();
  if (!destination.exists) {
    destination.create();
  }
  const handle = destination.open(FileMode.Append);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
