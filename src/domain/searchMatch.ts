import type { Circle, CircleSummary, Item } from './catalog';
import type { SearchScope } from './search';
import { foldSearchText } from './searchText';

export type SearchedCircle = CircleSummary &
  Pick<Circle, 'nameReading' | 'author' | 'publication' | 'supplement'>;

/** A circle that a search found, with every text that the search can match. */
export interface SearchHit {
  circle: SearchedCircle;
  items: Item[];
  memo: string;
}

export interface SearchField {
  kind: SearchScope | 'reading';
  text: string;
}

/** Returns a few fields of `hit` that together contain all of `terms`, preferring the name. */
export function findMatchedFields(
  hit: SearchHit,
  terms: string[],
  scopes: SearchScope[],
): SearchField[] {
  let remainingTerms = terms;
  const matchedFields: SearchField[] = [];
  for (const field of listFields(hit)) {
    if (!scopes.includes(field.kind === 'reading' ? 'name' : field.kind)) {
      continue;
    }
    const foldedText = foldSearchText(field.text);
    if (remainingTerms.some(term => foldedText.includes(term))) {
      matchedFields.push(field);
      remainingTerms = remainingTerms.filter(
        term => !foldedText.includes(term),
      );
    }
  }
  return matchedFields;
}

export function getItemSearchText(item: Pick<Item, 'title' | 'format'>) {
  return `${item.title} ${item.format ?? ''}`;
}

function listFields({ circle, items, memo }: SearchHit): SearchField[] {
  return [
    { kind: 'name', text: circle.name },
    { kind: 'reading', text: circle.nameReading },
    { kind: 'author', text: circle.author },
    { kind: 'publication', text: circle.publication },
    { kind: 'supplement', text: circle.supplement },
    ...items.map((item): SearchField => ({
      kind: 'items',
      text: getItemSearchText(item),
    })),
    { kind: 'memo', text: memo },
  ];
}
