import { useTranslation } from 'react-i18next';
import type { CircleReference } from '@/domain/checklist';
import type { OwnItem } from '@/domain/ownItem';
import type { Purchase } from '@/domain/purchases';
import { createRandomHex } from '@/services/randomHex';
import { useServices, useStores } from './appContext';
import { useSave } from './useSave';

const OWN_ITEM_ID_BYTES = 8;

/** The edits of one circle's item list. */
export function usePurchaseActions(reference: CircleReference) {
  const { t } = useTranslation();
  const { checklist, toast } = useStores();
  const { crypto, haptics } = useServices().adapters;
  const runWrite = useSave();

  function savePurchase(purchase: Purchase): void {
    haptics.playImpact();
    runWrite(() => checklist.getState().savePurchase(reference, purchase));
  }

  function deletePurchase(purchase: Purchase): void {
    runWrite(async () => {
      await checklist.getState().deletePurchase(purchase);
      toast.getState().showToast({
        message: t('detail.items.deleted', { title: purchase.title }),
        action: {
          label: t('common.undo'),
          onPress: () => savePurchase(purchase),
        },
      });
    });
  }

  /** Updates `existing`, or adds an item when it is null. Rejects when storing fails. */
  function saveOwnItem(
    item: OwnItem,
    existing: Purchase | null,
  ): Promise<void> {
    return checklist.getState().savePurchase(reference, {
      circleId: reference.circleId,
      itemId: `own-${createRandomHex(crypto, OWN_ITEM_ID_BYTES)}`,
      kind: 'own',
      format: null,
      quantity: 1,
      isPurchased: false,
      ...existing,
      ...item,
    });
  }

  return { savePurchase, deletePurchase, saveOwnItem };
}
