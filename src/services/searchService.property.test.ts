import fc from 'fast-check';
import { highlightTerms } from '@/domain/highlight';
import { SEARCH_SCOPES } from '@/domain/search';
import { findMatchedFields } from '@/domain/searchMatch';
import { foldSearchText } from '@/domain/searchText';
import { createTemporaryDirectory } from '@dev/node/createTemporaryDirectory';
import { writeFixtureCatalogs } from '@dev/node/writeFixtureCatalogs';
import { createFixtureRows } from '@dev/sampleEditions/fixtureEdition';
import { searchCircles } from './searchService';

const SEED = 2027;
const CIRCLE_COUNT = 900;

// Few characters, so that matches are common. Without digits, no query is a space code.
const CHARACTERS = [
  ...'aAａßかがカガｶﾞ゛\u3099ーｰ〜～~猫𠮷🐈㍿株…%_\'"\\ \u3000\n',
];
const createText = maxLength =>
  fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength, size: 'max' });

const requestArbitrary = fc.record({
  query: fc
    .array(createText(3), { minLength: 1, maxLength: 2 })
    .map(terms => terms.join(' ')),
  scopes: fc.subarray([...SEARCH_SCOPES]),
  day: fc.constantFrom(null, 1, 2),
});

function createRandomEdition() {
  const rows = createFixtureRows({ circleCount: CIRCLE_COUNT });
  const texts = fc.sample(createText(12), {
    seed: SEED,
    unbiased: true,
    numRuns: 6 * rows.circles.length + 2 * rows.items.length,
  });
  for (const circle of rows.circles) {
    for (const field of [
      'name',
      'nameReading',
      'author',
      'publication',
      'supplement',
    ]) {
      circle[field] = texts.pop();
    }
  }
  for (const item of rows.items) {
    item.title = texts.pop();
    item.format = texts.pop() || null;
  }
  const memos = new Map(
    rows.circles
      .filter((_, index) => index % 3 === 0)
      .map(({ id }) => [id, texts.pop()]),
  );
  return { rows, memos };
}

const { rows, memos } = createRandomEdition();

const referenceCircles = rows.circles.map(circle => {
  const items = rows.items.filter(item => item.circleId === circle.id);
  const textsByScope = {
    name: [circle.name, circle.nameReading],
    author: [circle.author],
    publication: [circle.publication],
    supplement: [circle.supplement],
    items: items.flatMap(item => [item.title, item.format ?? '']),
    memo: [memos.get(circle.id) ?? ''],
  };
  const foldedTexts = Object.entries(textsByScope).flatMap(([scope, texts]) =>
    texts.map(text => ({ scope, text: foldSearchText(text) })),
  );
  return { ...circle, foldedTexts };
});

function searchNaively({ query, scopes, day }) {
  const terms = foldSearchText(query).split(/\s/).filter(Boolean);
  return referenceCircles
    .filter(circle => terms.length > 0 && (day === null || circle.day === day))
    .filter(circle =>
      terms.every(term =>
        circle.foldedTexts.some(
          ({ scope, text }) => scopes.includes(scope) && text.includes(term),
        ),
      ),
    )
    .map(circle => circle.id);
}

let catalogs;
beforeAll(async () => {
  catalogs = await writeFixtureCatalogs(createTemporaryDirectory(), rows);
});

it('returns what a naive fold-and-includes search returns', async () => {
  await fc.assert(
    fc.asyncProperty(requestArbitrary, async request => {
      const expectedIds = searchNaively(request);

      const result = await searchCircles({ ...catalogs, memos, ...request });

      expect(result.circleIds).toEqual(expectedIds.slice(0, 500));
      expect(result.isCapped).toBe(expectedIds.length > 500);
    }),
    { seed: SEED, numRuns: 400 },
  );
});

it('highlights a match in every field that it reports', async () => {
  await fc.assert(
    fc.asyncProperty(requestArbitrary, async request => {
      const { hits, terms } = await searchCircles({
        ...catalogs,
        memos,
        ...request,
      });

      for (const hit of hits) {
        const fields = findMatchedFields(hit, terms, request.scopes);
        const highlights = fields.map(({ text }) =>
          highlightTerms(text, terms, 16).some(span => span.isMatch),
        );
        expect(new Set(highlights)).toEqual(new Set([true]));
      }
    }),
    { seed: SEED, numRuns: 100 },
  );
});
