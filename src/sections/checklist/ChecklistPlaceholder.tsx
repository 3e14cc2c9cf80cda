import { useTranslation } from 'react-i18next';
import { CircleRowsSkeleton } from '@/components/CircleRowsSkeleton';
import { DEFAULT_FILTER } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChecklistFilter } from '@/hooks/useChecklistFilter';
import { Divider } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

/** What the screen shows in place of the list when it has no rows. */
export function ChecklistPlaceholder() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const status = useAppStore('checklist', state => state.status);
  const hasEntries = useAppStore('checklistView', view => view.entryCount > 0);

  if (status === 'loading') {
    return <CircleRowsSkeleton />;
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
  return <NoMatches />;
}

function NoMatches() {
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
