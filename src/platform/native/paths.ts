import {
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** The document directory is Documents on iOS and filesDir on Android, as it is for nitro-sqlite. */
export function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
