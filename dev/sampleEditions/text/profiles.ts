import type { Random } from '../random';
import type { CircleProfile } from '../types';
import {
  DETAIL_TEMPLATES,
  LONG_NAME_TEMPLATES,
  OPENING_TEMPLATES,
  TITLE_TEMPLATES,
} from './phrases';
import { fillRandomTemplate, fillTemplate } from './templates';
import {
  CIRCLE_SUFFIXES,
  GIVEN_NAMES,
  LATIN_WORDS,
  MODIFIERS,
  NOUNS,
  SURNAME_HEADS,
  SURNAME_TAILS,
  SYLLABLES,
  type Word,
} from './words';

const LONG_NAME_PROBABILITY = 0.004;

/** Maps decomposed katakana to the half-width forms U+FF66 to U+FF9F. */
const HALF_WIDTH_KANA = new Map(
  Array.from({ length: 58 }, (_, index) => {
    const character = String.fromCharCode(0xff66 + index);
    return [character.normalize('NFKC'), character];
  }),
);

interface NamePattern {
  parts: Word[][];
  separator?: string;
  restyle?: (name: Word) => string;
}

const COINED_WORD = [SYLLABLES, SYLLABLES, SYLLABLES];

/** From the most to the least frequent. */
const NAME_PATTERNS: NamePattern[] = [
  { parts: [NOUNS, CIRCLE_SUFFIXES] },
  { parts: [MODIFIERS, NOUNS] },
  { parts: [NOUNS, NOUNS] },
  { parts: [...COINED_WORD, CIRCLE_SUFFIXES] },
  { parts: [LATIN_WORDS, LATIN_WORDS], separator: ' ' },
  { parts: [MODIFIERS, NOUNS, CIRCLE_SUFFIXES] },
  { parts: [NOUNS, LATIN_WORDS] },
  { parts: [NOUNS, NOUNS], restyle: name => name.reading },
  { parts: [...COINED_WORD, SYLLABLES] },
  { parts: [NOUNS, NOUNS], separator: '☆' },
  { parts: [NOUNS, SYLLABLES], restyle: name => name.romaji.toUpperCase() },
  { parts: [MODIFIERS, NOUNS], restyle: name => toHalfWidth(name.reading) },
  {
    parts: [LATIN_WORDS, LATIN_WORDS],
    restyle: name => toFullWidth(name.text),
  },
];

export function createProfile(random: Random): CircleProfile {
  const name = createName(random);
  const slug = name.romaji.replace(/[^a-z]/g, '');
  const isLongName = random.nextBoolean(LONG_NAME_PROBABILITY);
  const keepOrDrop = (probability: number, text: string) =>
    random.nextBoolean(probability) ? text : null;
  return {
    name: isLongName
      ? `${name.text}・${fillRandomTemplate(random, LONG_NAME_TEMPLATES)}`
      : name.text,
    nameReading: keepOrDrop(0.99, name.reading),
    author: keepOrDrop(0.98, createAuthor(random)),
    publication: keepOrDrop(0.9, fillRandomTemplate(random, TITLE_TEMPLATES)),
    supplement: keepOrDrop(0.9, createSupplement(random)),
    webUrl: keepOrDrop(0.7, `https://${slug}.example.com/`),
    email: keepOrDrop(0.5, `${slug}@mail.example.org`),
  };
}

function createName(random: Random): Word {
  const { parts, separator, restyle } = random.pickSkewedValue(NAME_PATTERNS);
  const name = joinRandomWords(random, parts, separator);
  return restyle ? { ...name, text: restyle(name) } : name;
}

function joinRandomWords(
  random: Random,
  parts: Word[][],
  separator = '',
): Word {
  const words = parts.map(part => random.pickValue(part));
  return {
    text: words.map(word => word.text).join(separator),
    reading: words.map(word => word.reading).join(''),
    romaji: words.map(word => word.romaji).join(''),
  };
}

function createAuthor(random: Random): string {
  if (random.nextBoolean(0.6)) {
    return [SURNAME_HEADS, SURNAME_TAILS, GIVEN_NAMES]
      .map(part => random.pickSkewedValue(part))
      .join('');
  }
  const handle = joinRandomWords(random, COINED_WORD);
  return random.pickValue([handle.text, handle.reading, handle.romaji]);
}

function createSupplement(random: Random): string {
  const details = new Set(
    Array.from({ length: random.nextInteger(0, 4) }, () =>
      random.pickSkewedValue(DETAIL_TEMPLATES),
    ),
  );
  return [random.pickValue(OPENING_TEMPLATES), ...details]
    .map(template => fillTemplate(random, template))
    .join('');
}

function toHalfWidth(katakana: string): string {
  return [...katakana.normalize('NFD')]
    .map(character => HALF_WIDTH_KANA.get(character) ?? character)
    .join('');
}

function toFullWidth(text: string): string {
  return text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}
