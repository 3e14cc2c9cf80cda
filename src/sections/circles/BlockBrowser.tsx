import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UntestedFormatBanner } from '@/components/UntestedFormatBanner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import { EmptyState } from '@/ui/EmptyState';
import { BlockHeader } from './BlockHeader';
import { BlockPager } from './BlockPager';
import { BlockStrip } from './BlockStrip';
import { useBlockSelection } from './useBlockSelection';

export function BlockBrowser() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const { blocks, block, selectBlock } = useBlockSelection();
  if (!block) {
    return (
      <EmptyState
        icon="view-grid-outline"
        title={t('circles.empty')}
        action={{
          label: t('circles.openSettings'),
          onPress: () => openTab('Settings'),
        }}
      />
    );
  }
  const selection = { blocks, block, onSelect: selectBlock };
  return (
    <>
      <BlockHeader {...selection} />
      <UntestedFormatBanner style={styles.banner} />
      <BlockStrip {...selection} />
      <BlockPager key={block.day} {...selection} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
