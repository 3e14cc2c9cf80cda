import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findBlockCircles } from '@/database/catalog/blocks';
import type { CircleSummary, Side } from '@/domain/catalog';
import { listOfferedCircles } from '@/domain/map/hitTest';
import type { Table } from '@/domain/map/tables';
import { useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCatalog } from '@/hooks/useCatalog';

/** The two circles of a shared table. */
export interface SpaceChoice {
  circles: CircleSummary[];
  /** The circles of their block, which the detail screen steps through. */
  blockCircleIds: number[];
}

/** Opens the circle at a tapped space, or sets `choice` when two share the table. */
export function useSpaceChoice() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { checklist, toast } = useStores();
  const { openCircle } = useAppNavigation();
  const [choice, setChoice] = useState<SpaceChoice | null>(null);

  async function offerCircles(table: Table, side: Side): Promise<void> {
    const blockCircles = await findBlockCircles(catalog, table.blockId);
    const blockCircleIds = blockCircles.map(({ id }) => id);
    const { entries } = checklist.getState();
    const circles = listOfferedCircles(
      blockCircles.filter(({ spaceNo }) => spaceNo === table.spaceNo),
      side,
      circleId => Boolean(entries.get(circleId)?.colorIndex),
    );
    const [first, second] = circles;
    if (second) {
      setChoice({ circles, blockCircleIds });
    } else if (first) {
      openCircle(first.id, blockCircleIds);
    }
  }

  function openSpace(table: Table, side: Side): void {
    offerCircles(table, side).catch((error: unknown) => {
      console.warn(
        `Reading the circles of block ${table.blockId} failed`,
        error,
      );
      toast.getState().showToast({
        message: t('common.couldNotLoad'),
        action: {
          label: t('common.retry'),
          onPress: () => openSpace(table, side),
        },
      });
    });
  }

  return { choice, openSpace, closeChoice: () => setChoice(null) };
}
