import type { DetailedEntry } from '@/domain/detailedEntry';
import { getDraftKey, type MemoDraft } from '@/stores/memoDrafts/store';
import { useAppStore } from './appContext';

/** Subscribes to one circle's entry. Its `colorIndex` is null when the circle is not in the checklist. */
export function useEntry(circleId: number): DetailedEntry | undefined {
  return useAppStore('checklist', state => state.entries.get(circleId));
}

export function useMemoDraft(circleId: number): MemoDraft | undefined {
  const scope = useAppStore('checklist', state => state.scope);
  return useAppStore('memoDrafts', state =>
    state.drafts.get(getDraftKey(scope, circleId)),
  );
}

/** Returns the memo as the user last typed it, whether or not it is stored yet. */
export function useMemoText(circleId: number): string {
  const draft = useMemoDraft(circleId);
  const entry = useEntry(circleId);
  return draft?.text ?? entry?.memo ?? '';
}
