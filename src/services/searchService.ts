import { findCircleIdsAtSpace } from '@/database/catalog/blocks';
import type { Catalog, ItemCatalog } from '@/database/catalog/catalog';
import { findItems } from '@/database/catalog/items';
import {
  findItemCircleIdList,
  findMatchingCircleIds,
  findSearchedCircles,
  type TermFilter,
} from '@/database/catalog/search';
import { groupBy } from '@/domain/collections';
import { MAX_RESULT_COUNT, type SearchScope } from '@/domain/search';
import type { SearchHit } from '@/domain/searchMatch';
import { foldSearchText, splitSearchTerms } from '@/domain/searchText';
import { parseSpaceCode, resolveSpaceBlocks } from '@/domain/spaceCode';
import { listVenueBlocks } from '@/domain/venue';

/** More than a screen of rows. */
export const FIRST_PAGE_HIT_COUNT = 20;

/** By circle ID. */
type Memos = ReadonlyMap<number, string>;

interface FoldedMemo {
  circleId: number;
  text: string;
}

// Folding every memo at every keystroke would take longer than the SQL does.
const foldedMemoCache = new WeakMap<Memos, FoldedMemo[]>();

export interface SearchRequest {
  catalog: Catalog;
  itemCatalog: ItemCatalog | null;
  memos: Memos;
  query: string;
  scopes: SearchScope[];
  /** Null searches all days. */
  day: number | null;
}

export interface SearchResult {
  request: SearchRequest;
  terms: string[];
  /** The circles at the typed space code, then the text matches, each in venue order. */
  circleIds: number[];
  spaceMatchCount: number;
  /** True when the space matches are in a case or kana variant of the typed block. */
  isBlockVariant: boolean;
  /** True when more than MAX_RESULT_COUNT circles match. */
  isCapped: boolean;
  /** The first `hitCount` circles of `circleIds`. */
  hits: SearchHit[];
}

/** Finds every match, but reads the texts of only the first `hitCount`, since each row costs JavaScript time. */
export async function searchCircles(
  request: SearchRequest,
  hitCount = FIRST_PAGE_HIT_COUNT,
): Promise<SearchResult> {
  const terms = splitSearchTerms(request.query);
  const [space, textCircleIds] = await Promise.all([
    findSpaceMatches(request),
    findTextMatches(request, terms),
  ]);
  const allCircleIds = [...new Set([...space.circleIds, ...textCircleIds])];
  const circleIds = allCircleIds.slice(0, MAX_RESULT_COUNT);
  return {
    request,
    terms,
    circleIds,
    spaceMatchCount: space.circleIds.length,
    isBlockVariant: space.isBlockVariant,
    isCapped: allCircleIds.length > MAX_RESULT_COUNT,
    hits: await loadHits(request, circleIds.slice(0, hitCount)),
  };
}

async function findSpaceMatches({ catalog, query, day }: SearchRequest) {
  const code = parseSpaceCode(query);
  if (!code) {
    return { circleIds: [], isBlockVariant: false };
  }
  const venueBlocks = listVenueBlocks(catalog);
  const blocks = resolveSpaceBlocks(code, venueBlocks, catalog.dates, day);
  return {
    circleIds: await findCircleIdsAtSpace(
      catalog,
      blocks.map(block => block.id),
      code.spaceNo,
      code.sides,
    ),
    isBlockVariant: blocks.some(block => block.code !== code.blockCode),
  };
}

async function findTextMatches(request: SearchRequest, terms: string[]) {
  const { catalog, itemCatalog, memos, scopes, day } = request;
  const foldedMemos = scopes.includes('memo') ? getFoldedMemos(memos) : [];

  async function createFilter(term: string): Promise<TermFilter> {
    const memoCircleIds = foldedMemos
      .filter(memo => memo.text.includes(term))
      .map(memo => memo.circleId);
    const circleIdLists = [JSON.stringify(memoCircleIds)];
    if (itemCatalog && scopes.includes('items')) {
      circleIdLists.push(await findItemCircleIdList(itemCatalog, term));
    }
    return { term, circleIdLists };
  }

  if (terms.length === 0) {
    return [];
  }
  const filters = await Promise.all(terms.map(createFilter));
  return findMatchingCircleIds(
    catalog,
    filters,
    scopes,
    day,
    MAX_RESULT_COUNT + 1,
  );
}

function getFoldedMemos(memos: Memos): FoldedMemo[] {
  const foldedMemos =
    foldedMemoCache.get(memos) ??
    Array.from(memos, ([circleId, memo]) => ({
      circleId,
      text: foldSearchText(memo),
    }));
  foldedMemoCache.set(memos, foldedMemos);
  return foldedMemos;
}

async function loadHits(
  { catalog, itemCatalog, memos, scopes }: SearchRequest,
  circleIds: number[],
): Promise<SearchHit[]> {
  if (circleIds.length === 0) {
    return [];
  }
  const [circles, items] = await Promise.all([
    findSearchedCircles(catalog, circleIds),
    itemCatalog && scopes.includes('items')
      ? findItems(itemCatalog, circleIds)
      : [],
  ]);
  const itemsByCircle = groupBy(items, item => item.circleId);
  return circles.map(circle => ({
    circle,
    items: itemsByCircle.get(circle.id) ?? [],
    memo: memos.get(circle.id) ?? '',
  }));
}
