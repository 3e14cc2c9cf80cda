import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Hall } from '@/domain/map/hall';
import { layOutMarkers, type Marker } from '@/domain/map/markers';
import { listCheckedCircles } from '@/domain/map/route';
import { useAppStore } from '@/hooks/appContext';

/** Lays out the hall's checklisted circles, and again only when one is added, removed or moved. */
export function useMarkers(hall: Hall): Marker[] {
  const entries = useAppStore('checklist', state => state.entries);
  const latestCircles = listCheckedCircles(entries, hall.area.id);
  const [circles, setCircles] = useState(latestCircles);
  // Each write replaces its entry's circle with an equal copy.
  const isUnchanged =
    circles.length === latestCircles.length &&
    circles.every((circle, index) => shallow(circle, latestCircles[index]));
  if (!isUnchanged) {
    setCircles(latestCircles);
  }
  return useMemo(() => layOutMarkers(hall, circles), [hall, circles]);
}
