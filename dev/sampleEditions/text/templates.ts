import type { Random } from '../random';
import { GENRES, TITLE_TEMPLATES } from './phrases';
import { LATIN_WORDS, MODIFIERS, NOUNS } from './words';

const PLACEHOLDER_VALUES: Record<string, (random: Random) => string> = {
  a: random => random.pickSkewedValue(NOUNS).text,
  b: random => random.pickValue(NOUNS).text,
  modifier: random => random.pickValue(MODIFIERS).text,
  latin: random => random.pickValue(LATIN_WORDS).text,
  genre: random => random.pickSkewedValue(GENRES),
  number: random => String(random.nextInteger(2, 12)),
  title: random => fillRandomTemplate(random, TITLE_TEMPLATES),
};

export function fillRandomTemplate(
  random: Random,
  templates: readonly string[],
): string {
  return fillTemplate(random, random.pickSkewedValue(templates));
}

/** Replaces each `{placeholder}`. A repeated placeholder gets the same value. */
export function fillTemplate(random: Random, template: string): string {
  const values: Record<string, string> = {};
  return template.replace(/\{(\w+)\}/g, (_, name: string) => {
    const createValue = PLACEHOLDER_VALUES[name];
    if (!createValue) {
      throw new Error(`Unknown placeholder {${name}} in "${template}"`);
    }
    return (values[name] ??= createValue(random));
  });
}
