import dayjs from 'dayjs';
import type { Side } from './catalog';
import { foldSearchText } from './searchText';
import type { VenueBlock } from './venue';

/** A space as an attendee typed it. A part that was left out is null. */
export interface SpaceCode {
  day: number | null;
  /** 0 is Sunday. */
  weekday: number | null;
  /** The catalog's name for the district, such as '東'. */
  district: string | null;
  /** NFKC-normalized. Case and kana type are kept, since they tell blocks apart. */
  blockCode: string;
  spaceNo: number;
  /** Both sides when none was typed. */
  sides: Side[];
}

const SIDES: Side[] = ['a', 'b'];
const KANJI_DAY_NUMBERS = '一二三四';
const KANJI_WEEKDAYS = '日月火水木金土';
const ENGLISH_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const DISTRICTS_BY_ENGLISH_NAME = new Map([
  ['east', '東'],
  ['west', '西'],
  ['south', '南'],
  ['north', '北'],
]);

const SEPARATORS =
  /(?:ホール|ブロック|hall|block|[-\s‐-―−ー/_・·,、:@&"'‘’“”〝〟()[\]{}<>「」『』【】〔〕〈〉《》])+/gi;

// These match text whose separators are single spaces.
const DAY = `(?:(?<japaneseDay>[1-4${KANJI_DAY_NUMBERS}])日目|day ?(?<englishDay>[1-4]))`;
const WEEKDAY = `(?:(?<kanjiWeekday>[${KANJI_WEEKDAYS}])(?:曜日?)?|(?<englishWeekday>${ENGLISH_WEEKDAYS.join('|')})(?:(?:s|nes|rs|ur)?day)?)`;
const DISTRICT = '(?:(?<district>[東西南北]|east|west|south|north)(?:地区)?)';
const SPACE = [
  // The hall, such as 7 or 1-3, is ignored: the district and the block imply it.
  '(?:\\d{1,3}(?: \\d)?)?',
  '(?<blockCode>[a-zぁ-ゖァ-ヺ])',
  '(?<spaceNo>\\d{1,3})',
  '(?<sides>a ?b|a|b)?',
].join(' ?');

const WHOLE_CODE = new RegExp(
  `^${DAY}? ?${WEEKDAY}? ?${DISTRICT}? ?${SPACE}$`,
  'i',
);

// The lookarounds keep parts of other words out, such as the 日 of 明日 and the 'east' of 'Beast'.
const EMBEDDED_CODE = new RegExp(
  `${DAY}? ?(?:(?<![^ 目])${WEEKDAY})? ?(?<![a-z])${DISTRICT} ?${SPACE}(?![a-z\\d])`,
  'i',
);

/**
 * Reads a space code, such as 'East A-12b' or '(土)東7C-06b', and returns null without one.
 * A code that names its district can be part of a longer text, such as 'C101 東A-12bにいます'.
 */
export function parseSpaceCode(text: string): SpaceCode | null {
  const normalized = text.normalize('NFKC').replace(SEPARATORS, ' ').trim();
  const match = WHOLE_CODE.exec(normalized) ?? EMBEDDED_CODE.exec(normalized);
  const groups = match?.groups;
  if (!groups?.blockCode) {
    return null;
  }
  const { district, sides = 'ab' } = groups;
  return {
    day: parseDay(groups.japaneseDay ?? groups.englishDay),
    weekday: parseWeekday(groups.kanjiWeekday, groups.englishWeekday),
    district: district
      ? (DISTRICTS_BY_ENGLISH_NAME.get(district.toLowerCase()) ?? district)
      : null,
    blockCode: groups.blockCode,
    spaceNo: Number(groups.spaceNo),
    sides: SIDES.filter(side => sides.toLowerCase().includes(side)),
  };
}

/**
 * Returns the blocks that `code` names. Only when its district has no such block on any day,
 * returns those whose code differs in case or kana type. A day in `code` overrides `filterDay`.
 */
export function resolveSpaceBlocks(
  code: SpaceCode,
  blocks: VenueBlock[],
  dates: string[],
  filterDay: number | null,
): VenueBlock[] {
  const inDistrict = blocks.filter(
    block => code.district === null || block.district === code.district,
  );
  const exact = inDistrict.filter(block => block.code === code.blockCode);
  const foldedCode = foldSearchText(code.blockCode);
  const named =
    exact.length > 0
      ? exact
      : inDistrict.filter(block => foldSearchText(block.code) === foldedCode);

  if (code.day === null && code.weekday !== null) {
    return named.filter(
      block => dayjs(dates[block.day - 1]).day() === code.weekday,
    );
  }
  const day = code.day ?? filterDay;
  return named.filter(block => day === null || block.day === day);
}

function parseDay(digit: string | undefined): number | null {
  if (digit === undefined) {
    return null;
  }
  return Number(digit) || KANJI_DAY_NUMBERS.indexOf(digit) + 1;
}

function parseWeekday(
  kanji: string | undefined,
  english: string | undefined,
): number | null {
  if (kanji !== undefined) {
    return KANJI_WEEKDAYS.indexOf(kanji);
  }
  return english ? ENGLISH_WEEKDAYS.indexOf(english.toLowerCase()) : null;
}
