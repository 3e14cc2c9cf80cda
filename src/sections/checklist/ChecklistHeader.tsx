import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore, useServices, useStores } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useChecklistFilter } from '@/hooks/useChecklistFilter';
import { useColorLabel } from '@/hooks/useColorLabel';
import { formatSharedChecklist } from '@/i18n/checklistText';
import { spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { ChecklistFilters } from './ChecklistFilters';

export function ChecklistHeader() {
  const { t } = useTranslation();
  const hasEntries = useAppStore('checklistView', view => view.entryCount > 0);
  const { filter, changeFilter } = useChecklistFilter();
  return (
    <>
      <ScreenTitle title={t('checklist.title')}>
        {hasEntries && (
          <>
            <Chip
              role="checkbox"
              icon="eye-off-outline"
              label={t('checklist.hideVisited')}
              isSelected={filter.hideVisited}
              onPress={() => changeFilter({ hideVisited: !filter.hideVisited })}
            />
            <ShareButton />
          </>
        )}
      </ScreenTitle>
      {hasEntries && <ChecklistFilters />}
    </>
  );
}

function ShareButton() {
  const { t } = useTranslation();
  const { share } = useServices().adapters;
  const { checklist, checklistView, toast } = useStores();
  const { title: editionTitle } = useCatalog();
  const getColorLabel = useColorLabel();
  const hasRows = useAppStore(
    'checklistView',
    view => view.listItems.length > 0,
  );

  function shareChecklist() {
    const text = formatSharedChecklist(t, {
      editionTitle,
      groups: checklistView.getState().groups.values(),
      entries: checklist.getState().entries,
      getColorLabel,
    });
    share.shareText(text).catch((error: unknown) => {
      console.warn('Sharing the checklist failed', error);
      toast.getState().showToast({ message: t('checklist.couldNotShare') });
    });
  }

  return (
    <IconButton
      icon="export-variant"
      label={t('checklist.share')}
      isDisabled={!hasRows}
      onPress={shareChecklist}
      style={styles.share}
    />
  );
}

const styles = StyleSheet.create({
  share: { marginLeft: -spacing.xs, marginRight: -10 },
});
