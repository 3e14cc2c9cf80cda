import { splitSearchTerms } from './searchText';

export const SEARCH_SCOPES = [
  'name',
  'author',
  'publication',
  'supplement',
  'items',
  'memo',
] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];

export const DEFAULT_SEARCH_SCOPES: SearchScope[] = [
  'name',
  'author',
  'publication',
];

export const MAX_RESULT_COUNT = 500;

/** In UTF-16 code units. Also bounds the number of terms, and so the size of the SQL. */
export const MAX_QUERY_LENGTH = 100;

const MAX_RECENT_SEARCH_COUNT = 10;

/** Puts `query` first, in place of any earlier query with the same terms. */
export function addRecentSearch(queries: string[], query: string): string[] {
  const getKey = (text: string) => splitSearchTerms(text).join(' ');
  if (getKey(query) === '') {
    return queries;
  }
  const others = queries.filter(other => getKey(other) !== getKey(query));
  return [query.trim(), ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
}
