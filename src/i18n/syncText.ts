import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** Such as 'Last synced yesterday, 21:04'. */
export function formatLastSync(
  t: TFunction,
  lastSyncedAt: string | null,
  now = dayjs(),
): string {
  if (lastSyncedAt === null) {
    return t('sync.neverSynced');
  }
  const syncTime = dayjs(lastSyncedAt);
  const time = syncTime.format('H:mm');
  if (syncTime.isSame(now, 'day')) {
    return t('sync.syncedToday', { time });
  }
  if (syncTime.isSame(now.subtract(1, 'day'), 'day')) {
    return t('sync.syncedYesterday', { time });
  }
  const dateFormat = syncTime.isSame(now, 'year')
    ? t('settings.monthDayFormat')
    : t('sync.dateWithYearFormat');
  return t('sync.syncedOnDate', { date: syncTime.format(dateFormat), time });
}
