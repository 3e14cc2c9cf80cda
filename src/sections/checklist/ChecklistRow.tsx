import { useTranslation } from 'react-i18next';
import { CircleRow } from '@/components/CircleRow';
import { getListedTotal } from '@/domain/detailedEntry';
import { getFirstLine } from '@/domain/text';
import { useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useEntry, useMemoText } from '@/hooks/useEntry';
import { formatPrice } from '@/i18n/checklistText';
import { SwipeableRow } from '@/ui/SwipeableRow';

export function ChecklistRow({ circleId }: { circleId: number }) {
  const { t } = useTranslation();
  const { checklistView } = useStores();
  const { openCircle } = useAppNavigation();
  const { requestRemoval } = useCircleActions();
  const entry = useEntry(circleId);
  const memoLine = getFirstLine(useMemoText(circleId));
  if (!entry) {
    return null;
  }

  function openDetail() {
    const { listItems } = checklistView.getState();
    openCircle(
      circleId,
      listItems.filter(item => typeof item === 'number'),
    );
  }

  const total = getListedTotal(entry);
  const price = total === null ? undefined : formatPrice(t, total);
  return (
    <SwipeableRow
      recyclingKey={circleId}
      actionLabel={t('catalog.remove')}
      onAction={() => requestRemoval(entry)}
    >
      <CircleRow
        reference={entry}
        onPress={openDetail}
        caption={
          entry.isDelisted && entry.circle ? t('checklist.delisted') : price
        }
        detail={memoLine}
        detailLabel={memoLine}
      />
    </SwipeableRow>
  );
}
