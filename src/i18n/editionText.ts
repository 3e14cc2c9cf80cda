import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { DownloadFailure } from '@/domain/downloads';
import type { Edition } from '@/domain/editions';

// Decimal units, as in the storage settings of iOS and Android.
const KILOBYTE = { name: 'KB', byteCount: 1e3 };
const MEGABYTE = { name: 'MB', byteCount: 1e6 };
const GIGABYTE = { name: 'GB', byteCount: 1e9 };

function getUnit(byteCount: number) {
  return (
    [GIGABYTE, MEGABYTE].find(unit => byteCount >= unit.byteCount) ?? KILOBYTE
  );
}

/** Formats `byteCount` in the unit and precision that suit `totalBytes`. */
function formatAmount(byteCount: number, totalBytes: number): string {
  const unit = getUnit(totalBytes);
  const isRounded = unit === KILOBYTE || totalBytes / unit.byteCount >= 100;
  return (byteCount / unit.byteCount).toFixed(isRounded ? 0 : 1);
}

/** Such as '6.2 MB'. */
export function formatBytes(byteCount: number): string {
  return `${formatAmount(byteCount, byteCount)} ${getUnit(byteCount).name}`;
}

/** Such as '118 of 184 MB'. */
export function formatProgress(
  t: TFunction,
  bytesDone: number,
  bytesTotal: number,
): string {
  return t('downloads.progress', {
    done: formatAmount(bytesDone, bytesTotal),
    total: formatBytes(bytesTotal),
  });
}

export function formatDownloadFailure(
  t: TFunction,
  failure: DownloadFailure,
): string {
  switch (failure.reason) {
    case 'notEnoughStorage':
      return t('downloads.notEnoughStorage', {
        megabytes: Math.ceil(failure.requiredBytes / MEGABYTE.byteCount),
      });
    case 'corruptArchive':
    case 'unsupportedFormat':
      return t(`downloads.${failure.reason}`);
    default:
      return t(`failures.${failure.reason}`);
  }
}

/** Such as 'Dec 30–31, 2026 · 22,854 circles'. */
export function formatEditionSummary(
  t: TFunction,
  { dates, circleCount }: Edition,
): string {
  const first = dayjs(dates[0]);
  const last = dayjs(dates.at(-1));
  const firstText = first.format(t('settings.monthDayFormat'));
  const lastText = last.format(
    t(
      last.isSame(first, 'month')
        ? 'settings.dayFormat'
        : 'settings.monthDayFormat',
    ),
  );
  const range =
    dates.length > 1
      ? t('settings.dateRange', { first: firstText, last: lastText })
      : firstText;
  return [
    t('settings.dateRangeWithYear', { range, year: last.year() }),
    t('catalog.circleCount', { count: circleCount }),
  ].join(' · ');
}
