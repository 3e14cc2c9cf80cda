import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { RecentSearches } from './RecentSearches';

interface Props {
  onSelectQuery: (query: string) => void;
}

/** What the screen shows before anything is typed. */
export function SearchStart({ onSelectQuery }: Props) {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const hasItems = useAppStore('catalog', state => state.itemCatalog !== null);
  const queries = useAppStore(
    'preferences',
    state => state.values.recentSearches,
  );
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!hasItems && (
        <View style={styles.notice}>
          <Banner
            icon="tag-outline"
            message={t('search.itemsHint')}
            action={{
              label: t('common.tabs.Settings'),
              onPress: () => openTab('Settings'),
            }}
          />
        </View>
      )}
      {queries.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('search.hintTitle')}
          message={t('search.hint')}
        />
      ) : (
        <>
          <RecentSearches queries={queries} onSelect={onSelectQuery} />
          <View style={styles.notice}>
            <Banner icon="lightbulb-on-outline" message={t('search.hint')} />
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  notice: { paddingHorizontal: spacing.lg },
});
