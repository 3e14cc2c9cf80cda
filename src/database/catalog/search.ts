import type { SearchScope } from '@/domain/search';
import type { SearchedCircle } from '@/domain/searchMatch';
import type { SqlValue } from '@/platform/types';
import type { Catalog, ItemCatalog } from './catalog';
import { getCharacterMask } from './characterMask';
import { CIRCLE_SUMMARY_COLUMNS, CIRCLE_TABLES } from './circles';

export interface TermFilter {
  /** Folded. */
  term: string;
  /** JSON arrays of the IDs of circles that match `term` in text outside the catalog database. */
  circleIdLists: string[];
}

/** The columns of `searchTexts`, which are named after their scopes, by the mask that covers them. */
const COLUMN_GROUPS: { maskColumn: string | null; columns: SearchScope[] }[] = [
  { maskColumn: 'namesMask', columns: ['name', 'author'] },
  { maskColumn: 'publicationMask', columns: ['publication'] },
  // A long text would set nearly every bit of a mask.
  { maskColumn: null, columns: ['supplement'] },
];

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns, in venue order, the IDs of the first `limit` circles that match every filter in some scope. */
export async function findMatchingCircleIds(
  catalog: Catalog,
  filters: TermFilter[],
  scopes: SearchScope[],
  day: number | null,
  limit: number,
): Promise<number[]> {
  const conditions = filters.map(filter => createTermCondition(filter, scopes));
  if (day !== null) {
    conditions.unshift({ sql: 'day = ?', parameters: [day] });
  }
  const { sql, parameters } = joinConditions(conditions, 'AND');
  // One JSON value crosses to JavaScript much faster than hundreds of rows.
  const [row] = await catalog.database.execute<{ idsJson: string }>(
    `SELECT json_group_array(circleId ORDER BY position) AS idsJson FROM (
       SELECT position, circleId FROM searchTexts WHERE ${sql}
       ORDER BY position LIMIT ?)`,
    [...parameters, limit],
  );
  return JSON.parse(row?.idsJson ?? '[]') as number[];
}

/** Returns the IDs of the circles with an item that matches the folded `term`, as a JSON array. */
export async function findItemCircleIdList(
  itemCatalog: ItemCatalog,
  term: string,
): Promise<string> {
  const [row] = await itemCatalog.database.execute<{ idsJson: string }>(
    `SELECT json_group_array(circleId) AS idsJson FROM searchTexts
     WHERE instr(text, ?)`,
    [term],
  );
  return row?.idsJson ?? '[]';
}

/** Returns the circles in the order of `circleIds`. */
export function findSearchedCircles(
  catalog: Catalog,
  circleIds: number[],
): Promise<SearchedCircle[]> {
  return catalog.database.execute<SearchedCircle>(
    `SELECT ${CIRCLE_SUMMARY_COLUMNS}, nameReading, author, publication, supplement
     FROM ${CIRCLE_TABLES} JOIN json_each(?) AS ids ON ids.value = circles.id
     ORDER BY ids.key`,
    [JSON.stringify(circleIds)],
  );
}

function createTermCondition(
  { term, circleIdLists }: TermFilter,
  scopes: SearchScope[],
): Condition {
  const mask = getCharacterMask(term);
  const conditions: Condition[] = [];
  for (const { maskColumn, columns } of COLUMN_GROUPS) {
    const matches = columns
      .filter(column => scopes.includes(column))
      .map(column => ({ sql: `instr(${column}, ?)`, parameters: [term] }));
    if (matches.length > 0) {
      const prefilter = maskColumn
        ? [{ sql: `${maskColumn} & ? = ?`, parameters: [mask, mask] }]
        : [];
      conditions.push(
        joinConditions([...prefilter, joinConditions(matches, 'OR')], 'AND'),
      );
    }
  }
  for (const idsJson of circleIdLists.filter(list => list !== '[]')) {
    conditions.push({
      sql: 'circleId IN (SELECT value FROM json_each(?))',
      parameters: [idsJson],
    });
  }
  return joinConditions(conditions, 'OR');
}

/** An empty list of conditions matches nothing. */
function joinConditions(
  conditions: Condition[],
  operator: 'AND' | 'OR',
): Condition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `) || '0',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
