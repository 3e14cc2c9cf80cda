import { useTranslation } from 'react-i18next';
import { CircleRowsSkeleton } from '@/components/CircleRowsSkeleton';
import { LoadError } from '@/components/LoadError';
import { EmptyState } from '@/ui/EmptyState';
import { ResultList } from './ResultList';
import { useSearchResult } from './useSearchResult';
import { useSearchScopes } from './useSearchSettings';

interface Props {
  query: string;
  day: number | null;
  onChangeDay: (day: number | null) => void;
}

export function SearchResults({ query, day, onChangeDay }: Props) {
  const { scopes } = useSearchScopes();
  const { result, hasFailed, retrySearch, loadAllHits } = useSearchResult(
    query,
    scopes,
    day,
  );
  if (hasFailed) {
    return <LoadError onRetry={retrySearch} />;
  }
  if (!result) {
    return <CircleRowsSkeleton />;
  }
  if (result.circleIds.length === 0) {
    return <NoMatch day={day} onChangeDay={onChangeDay} />;
  }
  return <ResultList result={result} onEndReached={loadAllHits} />;
}

function NoMatch({ day, onChangeDay }: Omit<Props, 'query'>) {
  const { t } = useTranslation();
  const { availableScopes, scopes, setScopes } = useSearchScopes();
  const common = { icon: 'magnify-close', title: t('search.noMatch') } as const;
  if (day === null && scopes.length === availableScopes.length) {
    return <EmptyState {...common} message={t('search.noMatchHint')} />;
  }
  return (
    <EmptyState
      {...common}
      message={t(
        scopes.length === 0 ? 'search.noScopeHint' : 'search.narrowedHint',
      )}
      action={{
        label: t('search.searchEverything'),
        onPress: () => {
          setScopes(availableScopes);
          onChangeDay(null);
        },
      }}
    />
  );
}
