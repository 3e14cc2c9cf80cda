import { useShallow } from 'zustand/react/shallow';
import type { ColorIndex } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';

interface MarkerState {
  colorIndex: ColorIndex | null;
  isVisited: boolean;
}

/** Subscribes a marker to its own color and visited flag, so that no other edit re-renders it. */
export function useMarkerState(circleId: number): MarkerState {
  return useAppStore(
    'checklist',
    useShallow(({ entries }) => {
      const entry = entries.get(circleId);
      return {
        colorIndex: entry?.colorIndex ?? null,
        isVisited: entry?.visited ?? false,
      };
    }),
  );
}
