import { useShallow } from 'zustand/shallow';
import { countCheckedByBlock } from '@/domain/venue';
import { useAppStore } from '@/hooks/appContext';

/** Subscribes to the number of circles in the checklist by block ID. */
export function useCheckedCounts(): Map<number, number> {
  return useAppStore(
    'checklist',
    useShallow(state => countCheckedByBlock(state.entries.values())),
  );
}
