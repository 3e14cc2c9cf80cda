import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CircleSummary } from '@/domain/catalog';
import { useAppStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { CutCell } from './CutCell';
import type { PageStep } from './types';
import { CUT_GAP, GRID_PADDING, useGridLayout } from './useGridLayout';

interface Props {
  circles: CircleSummary[];
  onStep: (step: PageStep) => void;
}

export function CutGrid({ circles, onStep }: Props) {
  const { openCircle } = useAppNavigation();
  const { columnCount, cutWidth } = useGridLayout();
  const listRef = useRef<FlashListRef<CircleSummary>>(null);
  useScrollToTop(listRef);

  const openFromBlock = useCallback(
    (circleId: number) =>
      openCircle(
        circleId,
        circles.map(circle => circle.id),
      ),
    [circles, openCircle],
  );

  return (
    <FlashList
      ref={listRef}
      data={circles}
      numColumns={columnCount}
      keyExtractor={circle => String(circle.id)}
      renderItem={({ item }) => (
        <CutCell
          circle={item}
          width={cutWidth}
          onOpen={openFromBlock}
          onStep={onStep}
        />
      )}
      ListFooterComponent={MissingCutsBanner}
      contentContainerStyle={styles.content}
    />
  );
}

function MissingCutsBanner() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const hasCuts = useAppStore('catalog', state => state.cutsDirectory !== null);
  if (hasCuts) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        icon="image-multiple-outline"
        message={t('circles.downloadCuts')}
        action={{
          label: t('common.tabs.Settings'),
          onPress: () => openTab('Settings'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.sm },
  banner: { marginHorizontal: CUT_GAP / 2, marginVertical: spacing.sm },
});
