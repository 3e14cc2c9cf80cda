import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import type { EntryMap } from '@/domain/detailedEntry';
import { MAX_RESULT_COUNT, type SearchScope } from '@/domain/search';
import { useAppStore } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useQuery } from '@/hooks/useQuery';
import {
  FIRST_PAGE_HIT_COUNT,
  searchCircles,
  type SearchResult,
} from '@/services/searchService';

// Statements cannot be cancelled, so fast typing must not queue one per keystroke.
const DEBOUNCE_MS = 100;

/** Searches in the background. The previous result stays in `result` until the next one arrives. */
export function useSearchResult(
  typedQuery: string,
  scopes: SearchScope[],
  day: number | null,
) {
  const query = useDebouncedValue(typedQuery);
  const catalog = useCatalog();
  const itemCatalog = useAppStore('catalog', state => state.itemCatalog);
  const memos = useAppStore(
    'checklist',
    useShallow(state =>
      scopes.includes('memo')
        ? collectMemos(state.entries)
        : new Map<number, string>(),
    ),
  );
  const request = useMemo(
    () => ({ catalog, itemCatalog, memos, query, scopes, day }),
    [catalog, itemCatalog, memos, query, scopes, day],
  );

  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const hitCount =
    query === expandedQuery ? MAX_RESULT_COUNT : FIRST_PAGE_HIT_COUNT;
  const search = useQuery(
    useCallback(() => searchCircles(request, hitCount), [request, hitCount]),
  );

  const [result, setResult] = useState<SearchResult | null>(null);
  if (search.status === 'ready' && search.data !== result) {
    setResult(search.data);
  }

  const loadAllHits = useCallback(() => {
    if (result && result.hits.length < result.circleIds.length) {
      setExpandedQuery(result.request.query);
    }
  }, [result]);

  return {
    result,
    hasFailed: search.status === 'failed',
    retrySearch: search.retryQuery,
    loadAllHits,
  };
}

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

function collectMemos(entries: EntryMap): Map<number, string> {
  const memos = new Map<number, string>();
  for (const { circleId, memo } of entries.values()) {
    if (memo !== '') {
      memos.set(circleId, memo);
    }
  }
  return memos;
}
