import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { VenueBlock } from '@/domain/venue';
import { useStores } from '@/hooks/appContext';
import { formatArea, formatDay } from '@/i18n/catalogText';
import { BlockPage } from './BlockPage';
import { Pager } from './Pager';
import type { BlockSelectionProps, PageStep } from './types';

/** Pages through the blocks of one day, across halls and districts. */
export function BlockPager({ blocks, block, onSelect }: BlockSelectionProps) {
  const { t } = useTranslation();
  const { toast } = useStores();
  const dayBlocks = useMemo(
    () => blocks.filter(other => other.day === block.day),
    [blocks, block.day],
  );

  const stepFromBlock = useCallback(
    (origin: VenueBlock, step: PageStep) => {
      const neighbor = blocks[blocks.indexOf(origin) + step];
      if (neighbor?.day === origin.day) {
        onSelect(neighbor);
        AccessibilityInfo.announceForAccessibility(
          `${formatArea(t, neighbor)}, ${t('circles.blockTitle', { code: neighbor.code })}`,
        );
        return;
      }
      toast.getState().showToast({
        message: t(step === 1 ? 'circles.lastBlock' : 'circles.firstBlock', {
          day: formatDay(t, origin.day),
        }),
        action: neighbor && {
          label: formatDay(t, neighbor.day),
          onPress: () => onSelect(neighbor),
        },
      });
    },
    [blocks, onSelect, t, toast],
  );

  return (
    <Pager
      pages={dayBlocks}
      index={dayBlocks.indexOf(block)}
      onSwipe={stepFromBlock}
      renderPage={page => <BlockPage block={page} onStep={stepFromBlock} />}
    />
  );
}
