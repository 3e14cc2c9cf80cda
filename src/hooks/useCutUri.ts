import type { CircleSummary } from '@/domain/catalog';
import { useAppStore, useServices } from './appContext';

/** Returns null when cuts are not downloaded or the circle has none. */
export function useCutUri(circle: CircleSummary | null): string | null {
  const { fileSystem } = useServices().adapters;
  const directory = useAppStore('catalog', state => state.cutsDirectory);
  return directory !== null && circle?.cutPath
    ? fileSystem.getUri(`${directory}/${circle.cutPath}`)
    : null;
}
