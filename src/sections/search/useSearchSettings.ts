import { useCallback, useMemo } from 'react';
import {
  addRecentSearch,
  SEARCH_SCOPES,
  type SearchScope,
} from '@/domain/search';
import { useAppStore, useStores } from '@/hooks/appContext';
import { useSave } from '@/hooks/useSave';

/** The enabled scopes, which persist. Items counts as enabled only while item data is Ready. */
export function useSearchScopes() {
  const { preferences } = useStores();
  const runWrite = useSave();
  const hasItems = useAppStore('catalog', state => state.itemCatalog !== null);
  const storedScopes = useAppStore(
    'preferences',
    state => state.values.searchScopes,
  );
  return useMemo(() => {
    const availableScopes = SEARCH_SCOPES.filter(
      scope => hasItems || scope !== 'items',
    );
    return {
      availableScopes,
      scopes: availableScopes.filter(scope => storedScopes.includes(scope)),
      setScopes: (searchScopes: SearchScope[]) =>
        runWrite(() =>
          preferences.getState().updatePreferences({ searchScopes }),
        ),
    };
  }, [hasItems, preferences, runWrite, storedScopes]);
}

export function useRecentSearchActions() {
  const { preferences } = useStores();
  const runWrite = useSave();
  const updateQueries = useCallback(
    (update: (queries: string[]) => string[]) =>
      runWrite(() => {
        const { values, updatePreferences } = preferences.getState();
        return updatePreferences({
          recentSearches: update(values.recentSearches),
        });
      }),
    [preferences, runWrite],
  );
  return useMemo(
    () => ({
      addQuery: (query: string) =>
        updateQueries(queries => addRecentSearch(queries, query)),
      removeQuery: (query: string) =>
        updateQueries(queries => queries.filter(other => other !== query)),
      clearQueries: () => updateQueries(() => []),
    }),
    [updateQueries],
  );
}
