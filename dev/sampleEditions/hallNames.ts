import type { SampleHall } from './types';

const DISTRICT_INITIALS: Record<string, string> = { 東: 'E', 西: 'W', 南: 'S' };

/** Returns the catalog's map name, such as `東123`. */
export function getMapName(hall: SampleHall): string {
  return hall.district + hall.hallNumbers.join('');
}

/** Returns the catalog's map filename, such as `E123`. */
export function getMapFilename(hall: SampleHall): string {
  return `${DISTRICT_INITIALS[hall.district]}${hall.hallNumbers.join('')}`;
}

/** Returns the archive's hall name, such as `7` or `1-3`. */
export function getHallLabel({ hallNumbers }: SampleHall): string {
  return hallNumbers.length > 1
    ? `${hallNumbers[0]}-${hallNumbers.at(-1)}`
    : hallNumbers.join('');
}
