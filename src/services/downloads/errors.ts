import { getFailureReason } from '@/api/errors';
import type { DownloadFailure } from '@/domain/downloads';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(
    failure: DownloadFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'DownloadError';
    this.failure = failure;
  }
}

export function createCorruptionError(message: string, cause?: unknown) {
  return new DownloadError({ reason: 'corruptArchive' }, message, { cause });
}

export function getDownloadFailure(error: unknown): DownloadFailure {
  return error instanceof DownloadError
    ? error.failure
    : { reason: getFailureReason(error) };
}
