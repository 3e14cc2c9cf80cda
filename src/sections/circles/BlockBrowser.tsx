import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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
      <BlockStrip {...selection} />
      <BlockPager key={block.day} {...selection} />
    </>
  );
}
