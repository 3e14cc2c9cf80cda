import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CircleRowsSkeleton } from '@/components/CircleRowsSkeleton';
import { LoadError } from '@/components/LoadError';
import { DEFAULT_FILTER } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChecklistFilter } from '@/hooks/useChecklistFilter';
import { Divider } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ChecklistFilters } from './ChecklistFilters';
import { ChecklistList } from './ChecklistList';

// On a shorter window, fixed filters would leave room for only two rows.
const MIN_HEIGHT_FOR_FIXED_FILTERS = 700;

export function ChecklistBody() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const { height, fontScale } = useWindowDimensions();
  const status = useAppStore('checklist', state => state.status);
  const loadChecklist = useAppStore('checklist', state => state.loadChecklist);
  const hasEntries = useAppStore('checklistView', view => view.entryCount > 0);
  const hasRows = useAppStore(
    'checklistView',
    view => view.listItems.length > 0,
  );

  if (status === 'loading') {
    return <CircleRowsSkeleton />;
  }
  if (status === 'failed') {
    return <LoadError onRetry={() => void loadChecklist()} />;
  }
  if (!hasEntries) {
    return (
      <EmptyState
        icon="gesture-tap-hold"
        title={t('checklist.empty')}
        action={{
          label: t('checklist.browse'),
          onPress: () => openTab('Circles'),
        }}
      />
    );
  }
  if (hasRows && height / fontScale < MIN_HEIGHT_FOR_FIXED_FILTERS) {
    return <ChecklistList header={<ChecklistFilters />} />;
  }
  return (
    <>
      <ChecklistFilters />
      {hasRows ? <ChecklistList /> : <NoRows />}
    </>
  );
}

function NoRows() {
  const { t } = useTranslation();
  const { changeFilter } = useChecklistFilter();
  const areAllVisited = useAppStore(
    'checklistView',
    view => view.totals.circleCount > 0,
  );
  return (
    <>
      <Divider />
      {areAllVisited ? (
        <EmptyState
          icon="flag-checkered"
          title={t('checklist.allVisited')}
          action={{
            label: t('checklist.showVisited'),
            onPress: () => changeFilter({ hideVisited: false }),
          }}
        />
      ) : (
        <EmptyState
          icon="filter-outline"
          title={t('checklist.noMatches')}
          action={{
            label: t('checklist.clearFilters'),
            onPress: () => changeFilter(DEFAULT_FILTER),
          }}
        />
      )}
    </>
  );
}
