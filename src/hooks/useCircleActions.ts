import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CircleReference, ColorIndex } from '@/domain/checklist';
import { formatCircle } from '@/i18n/catalogText';
import { getDraftKey } from '@/stores/memoDrafts/store';
import { useServices, useStores } from './appContext';
import { useSave } from './useSave';

/** The checklist edits that every screen offers, with their haptics, toasts and sheets. */
export function useCircleActions() {
  const { t } = useTranslation();
  const { checklist, circleSheet, memoDrafts, toast } = useStores();
  const { haptics } = useServices().adapters;
  const runWrite = useSave();

  return useMemo(() => {
    const getEntry = ({ circleId }: CircleReference) =>
      checklist.getState().entries.get(circleId);

    function runUndoableWrite(
      reference: CircleReference,
      write: () => Promise<void>,
      message: string,
    ): void {
      runWrite(async () => {
        // A memo that saved after this write would cancel its Undo.
        await memoDrafts.getState().flushMemos();
        await write();
        toast.getState().showToast({
          message,
          undoCircleId: reference.circleId,
          action: {
            label: t('common.undo'),
            onPress: () =>
              runWrite(() => checklist.getState().undoChange(reference)),
          },
        });
      });
    }

    function removeCircle(reference: CircleReference): void {
      runUndoableWrite(
        reference,
        () => checklist.getState().removeEntry(reference),
        t('catalog.removedCircle', {
          circle: formatCircle(t, reference.circle),
        }),
      );
    }

    async function requestRemoval(reference: CircleReference): Promise<void> {
      await memoDrafts.getState().flushMemos();
      const draftKey = getDraftKey(
        checklist.getState().scope,
        reference.circleId,
      );
      const unsavedMemo = memoDrafts.getState().drafts.get(draftKey)?.text;
      if (unsavedMemo || getEntry(reference)?.memo) {
        circleSheet.getState().openSheet({ kind: 'remove', reference });
      } else {
        removeCircle(reference);
      }
    }

    return {
      openColorPicker: (reference: CircleReference) => {
        haptics.playImpact();
        circleSheet.getState().openSheet({ kind: 'color', reference });
      },

      setColor: (reference: CircleReference, colorIndex: ColorIndex) =>
        runWrite(() => checklist.getState().setColor(reference, colorIndex)),

      toggleVisited: (reference: CircleReference) => {
        const visited = !getEntry(reference)?.visited;
        haptics.playSuccess();
        runUndoableWrite(
          reference,
          () => checklist.getState().setVisited(reference, visited),
          t(visited ? 'catalog.visitedCircle' : 'catalog.unvisitedCircle', {
            circle: formatCircle(t, reference.circle),
          }),
        );
      },

      /** Asks first when the circle has a memo. */
      requestRemoval: (reference: CircleReference) =>
        void requestRemoval(reference),

      removeCircle,
    };
  }, [checklist, circleSheet, haptics, memoDrafts, runWrite, t, toast]);
}
