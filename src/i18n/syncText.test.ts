import dayjs from 'dayjs';
import { createI18n } from './i18n';
import { formatLastSync } from './syncText';

const now = dayjs('2026-12-26T00:30');

it.each([
  ['en', '2026-12-26T00:05', 'Last synced today, 0:05'],
  ['en', '2026-12-25T21:04', 'Last synced yesterday, 21:04'],
  ['en', '2026-12-24T23:59', 'Last synced Dec 24, 23:59'],
  ['en', '2025-08-16T09:00', 'Last synced Aug 16, 2025, 9:00'],
  ['ja', '2026-12-24T23:59', '最終同期 12/24 23:59'],
] as const)(
  'formats in %s the local time %s',
  (language, localTime, expected) => {
    const lastSyncedAt = dayjs(localTime).toISOString();

    expect(formatLastSync(createI18n(language).t, lastSyncedAt, now)).toBe(
      expected,
    );
  },
);
