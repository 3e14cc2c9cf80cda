import type { TFunction } from 'i18next';
import { formatSpace, type Area, type CircleSummary } from '@/domain/catalog';

const DISTRICT_KEYS = new Map<string, 'east' | 'west' | 'south' | 'north'>([
  ['東', 'east'],
  ['西', 'west'],
  ['南', 'south'],
  ['北', 'north'],
]);

const yenFormat = new Intl.NumberFormat('en-US');

export function formatYen(amount: number): string {
  return `¥${yenFormat.format(amount)}`;
}

export function formatDay(t: TFunction, day: number): string {
  return t('catalog.dayNumber', { day });
}

/** Translates a district that has an English name, and returns any other as the catalog spells it. */
export function formatDistrict(t: TFunction, district: string): string {
  const key = DISTRICT_KEYS.get(district);
  return key ? t(`catalog.districts.${key}`) : district;
}

/** Such as 'Hall 7'. */
export function formatHall(t: TFunction, hall: string): string {
  return t('catalog.hallName', { hall });
}

/** Such as 'East 7'. */
export function formatArea(
  t: TFunction,
  { district, hall }: Pick<Area, 'district' | 'hall'>,
): string {
  return t('catalog.areaName', { district: formatDistrict(t, district), hall });
}

/** Such as 'East A-12b'. */
export function formatSpaceCode(t: TFunction, circle: CircleSummary): string {
  return t('catalog.spaceCode', {
    district: formatDistrict(t, circle.district),
    blockCode: circle.blockCode,
    space: formatSpace(circle),
  });
}

/** The space code and the name, or 'Unknown circle' for null. */
export function formatCircle(
  t: TFunction,
  circle: CircleSummary | null,
): string {
  return circle
    ? `${formatSpaceCode(t, circle)} ${circle.name}`
    : t('catalog.unknownCircle');
}
