/**
 * The device capabilities that an entry point passes to <App>.
 * Every path is relative to the app's document directory and uses '/'.
 */
export interface Adapters {
  databases: DatabaseFactory;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  downloader: Downloader;
  keychain: Keychain;
  browser: Browser;
  crypto: Crypto;
  share: Share;
  haptics: Haptics;
  locale: Locale;
  splashScreen: SplashScreen;
}

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement. A string in a result row is cut at its first NUL. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Statements and transactions run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves, and rolls back when it rejects or any statement fails.
   * `work` must use the executor that it receives: using the connection deadlocks.
   */
  transaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  /** Waits for queued statements, then closes the connection. */
  close(): Promise<void>;
}

export interface DatabaseFactory {
  /** Opens or creates the file at `path`. Its directory must exist, and a file opens only once at a time. */
  open(path: string): Promise<Database>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface UnzipOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1, once per archive entry, and 0 again on a failure. */
  onProgress(fraction: number): void;
}

export interface FileSystem {
  /** Returns the URI from which an image component loads the file at `path`. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  readText(path: string): Promise<string>;
  /** Returns the names of the direct children, or [] when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates the directory and its parents, excluded from device backups. */
  createDirectory(path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Moves a file. No file may exist at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Appends the bytes of one file, which is read into memory, to another, which is created when missing. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns the file's SHA-256 in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Archives unpack one at a time. After an abort, it rejects once writing has stopped. */
  unzip(
    archivePath: string,
    destinationDirectory: string,
    options: UnzipOptions,
  ): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Replaced by the response body when the status is 2xx. */
  destinationPath: string;
  /** The request fails after this long without receiving a byte. */
  timeoutMs: number;
  signal: AbortSignal;
  /** Reliable only for status 200: iOS reports no progress for 206. */
  onProgress(bytesWritten: number): void;
}

export interface Downloader {
  /**
   * Resolves with the HTTP status of any complete response. Rejects on a network
   * failure, a timeout or an abort; the content of `destinationPath` is then undefined.
   */
  download(request: DownloadRequest): Promise<{ status: number }>;
}

/** Secure storage for one secret. It is never restored from a backup, and on iOS it survives a reinstall. */
export interface Keychain {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

export interface Browser {
  /** The URI to which the sign-in page redirects. */
  redirectUri: string;
  /** Resolves with the redirect URL, which can be stale, or with null when the user dismisses the browser. */
  openAuthSession(url: string): Promise<string | null>;
  openUrl(url: string): Promise<void>;
}

export interface Crypto {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 of the UTF-8 bytes of `text`, in standard base64. */
  computeSha256Base64(text: string): Promise<string>;
}

export interface Share {
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export interface Locale {
  /** Returns the device's preferred language codes, such as ['ja', 'en']. */
  getLanguageCodes(): string[];
}

export interface SplashScreen {
  hide(): Promise<void>;
}
