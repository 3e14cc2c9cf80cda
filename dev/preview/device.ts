/** Device conditions that a test, or a developer in the browser console, can set. */
export interface DeviceState {
  /** The system text scale. Browsers apply it only when they emulate a mobile device. */
  textScale: number;
  freeBytes: number;
  /** Makes every write to a database, a file or key-value storage fail. */
  isStorageFailing: boolean;
}

declare global {
  interface Window {
    setDeviceState(changes: Partial<DeviceState>): void;
    /** The text of each opened share sheet, oldest first. */
    sharedTexts: string[];
  }
}

const STORAGE_KEY = 'deviceState';

const DEFAULT_STATE: DeviceState = {
  textScale: 1,
  freeBytes: 32 * 1024 ** 3,
  isStorageFailing: false,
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
}

export function assertStorageWritable(): void {
  if (getDeviceState().isStorageFailing) {
    throw new Error('The write failed because isStorageFailing is true');
  }
}
