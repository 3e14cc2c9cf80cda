export type SyncErrorReason = 'unsavedMemo' | 'tooManyEntries';

/** The state of this phone does not allow the sync. */
export class SyncError extends Error {
  readonly reason: SyncErrorReason;

  constructor(reason: SyncErrorReason, message: string) {
    super(message);
    this.name = 'SyncError';
    this.reason = reason;
  }
}
