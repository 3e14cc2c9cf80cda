import { cancel, subscribe, unzip } from 'react-native-zip-archive';
import type { UnzipOptions } from '../types';

/**
 * Calls must not overlap: the library has one cancel flag and one progress event for all archives.
 * Its own `signal` option is not used, because that rejects while files are still being written.
 */
export async function unzipArchive(
  archivePath: string,
  destinationDirectory: string,
  { signal, onProgress }: UnzipOptions,
): Promise<void> {
  signal.throwIfAborted();
  const subscription = subscribe(event => onProgress(event.progress));
  signal.addEventListener('abort', cancel);
  try {
    await unzip(archivePath, destinationDirectory);
  } finally {
    signal.removeEventListener('abort', cancel);
    subscription.remove();
  }
  signal.throwIfAborted();
}
