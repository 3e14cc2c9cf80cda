/** Device conditions that a test, or a developer in the browser console, can set. */
export interface DeviceState {
  /** The system text scale. Browsers apply it only when they emulate a mobile device. */
  textScale: number;
  freeBytes: number;
  /** Makes every write to a database, a file or key-value storage fail. */
  isStorageFailing: boolean;
  /** Rejects, or delays until it is cleared, each statement that contains `sql`. The default is every statement. */
  queryFault: { type: 'error' | 'stall'; sql?: string } | null;
  /** Makes `fileSystem.getUri` throw, which crashes a screen that renders an image. */
  isFileUriFailing: boolean;
}

declare global {
  interface Window {
    setDeviceState(changes: Partial<DeviceState>): void;
  }
}

const STORAGE_KEY = 'deviceState';
const CHANGE_EVENT = 'devicestatechange';

const DEFAULT_STATE: DeviceState = {
  textScale: 1,
  freeBytes: 32 * 1024 ** 3,
  isStorageFailing: false,
  queryFault: null,
  isFileUriFailing: false,
};

export function getDeviceState(): DeviceState {
  const changes = JSON.parse(
    sessionStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<DeviceState>;
  return { ...DEFAULT_STATE, ...changes };
}

/** The state lasts until the tab closes, so it survives a reload. */
export function saveDeviceState(changes: Partial<DeviceState>): void {
  sessionStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getDeviceState(), ...changes }),
  );
  dispatchEvent(new Event(CHANGE_EVENT));
}

export function assertStorageWritable(): void {
  if (getDeviceState().isStorageFailing) {
    throw new Error('The write failed because isStorageFailing is true');
  }
}

export function assertFileUriAvailable(): void {
  if (getDeviceState().isFileUriFailing) {
    throw new Error('getUri failed because isFileUriFailing is true');
  }
}

/** Resolves once no `queryFault` delays `sql`. */
export async function applyQueryFault(sql: string): Promise<void> {
  const { queryFault } = getDeviceState();
  if (!queryFault || !sql.includes(queryFault.sql ?? '')) {
    return;
  }
  if (queryFault.type === 'error') {
    throw new Error("The statement failed because queryFault.type is 'error'");
  }
  await new Promise(resolve =>
    addEventListener(CHANGE_EVENT, resolve, { once: true }),
  );
  await applyQueryFault(sql);
}
