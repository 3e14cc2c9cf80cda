import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadError } from '@/components/LoadError';
import { findBlockCircles } from '@/database/catalog/blocks';
import type { VenueBlock } from '@/domain/venue';
import { useCatalog } from '@/hooks/useCatalog';
import { useQuery } from '@/hooks/useQuery';
import { formatHall } from '@/i18n/catalogText';
import { spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import { CutGrid } from './CutGrid';
import { CutGridSkeleton } from './CutGridSkeleton';
import type { PageStep } from './types';
import { useCheckedCounts } from './useCheckedCounts';

interface Props {
  block: VenueBlock;
  onStep: (origin: VenueBlock, step: PageStep) => void;
}

export const BlockPage = memo(function BlockPage({ block, onStep }: Props) {
  const catalog = useCatalog();
  const circles = useQuery(
    useCallback(() => findBlockCircles(catalog, block.id), [catalog, block]),
  );
  const stepBlock = useCallback(
    (step: PageStep) => onStep(block, step),
    [block, onStep],
  );
  return (
    <>
      <BlockSummary block={block} circleCount={circles.data?.length} />
      {circles.status === 'loading' && <CutGridSkeleton />}
      {circles.status === 'failed' && (
        <LoadError onRetry={circles.retryQuery} />
      )}
      {circles.status === 'ready' && (
        <CutGrid circles={circles.data} onStep={stepBlock} />
      )}
    </>
  );
});

interface SummaryProps {
  block: VenueBlock;
  circleCount: number | undefined;
}

function BlockSummary({ block, circleCount }: SummaryProps) {
  const { t } = useTranslation();
  const checkedCount = useCheckedCounts().get(block.id);
  const parts = [
    formatHall(t, block.hall),
    circleCount && t('catalog.circleCount', { count: circleCount }),
    checkedCount && t('circles.checkedCount', { count: checkedCount }),
  ];
  return (
    <Text variant="caption" color="muted" style={styles.summary}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
