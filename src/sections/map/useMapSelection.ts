import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useEffect, useState } from 'react';
import { findCircle } from '@/database/catalog/circles';
import type { CircleSummary } from '@/domain/catalog';
import { findInitialArea, listUnvisitedCircles } from '@/domain/map/route';
import { useAppStore, useStores } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useQuery } from '@/hooks/useQuery';
import type { TabParamList } from '@/navigation/routes';

/** What the map shows. Each new object centers the map again, even on the same circle. */
export interface MapSelection {
  areaId: number;
  /** The circle that was centered last. Null centers the first block. */
  circle: CircleSummary | null;
  /** True when a mini-map asked for `circle`, which then need not be left to visit. */
  isRequested: boolean;
}

/** Follows the selectors, the card and the route's `focusedCircleId`. `selection` is null until the first is known. */
export function useMapSelection() {
  const catalog = useCatalog();
  const { checklist } = useStores();
  const isChecklistLoading = useAppStore(
    'checklist',
    state => state.status === 'loading',
  );
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Map'>>();
  const circleId = params?.focusedCircleId;
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const request = useQuery(
    useCallback(
      async () =>
        circleId === undefined ? null : findCircle(catalog, circleId),
      [catalog, circleId],
    ),
  );

  const listUnvisited = () =>
    listUnvisitedCircles(checklist.getState().entries);

  const findFirstUnvisited = (areaId: number) =>
    listUnvisited().find(circle => circle.areaId === areaId) ?? null;

  function selectArea(areaId: number): void {
    const circle = findFirstUnvisited(areaId);
    setSelection({ areaId, circle, isRequested: false });
  }

  function selectCircle(circle: CircleSummary): void {
    setSelection({ areaId: circle.areaId, circle, isRequested: false });
  }

  if (request.data && request.data !== selection?.circle) {
    const circle = request.data;
    setSelection({ areaId: circle.areaId, circle, isRequested: true });
  } else if (!selection && !isChecklistLoading && circleId === undefined) {
    const today = catalog.dates.indexOf(dayjs().format('YYYY-MM-DD')) + 1;
    const area = findInitialArea(catalog.areas, listUnvisited(), today || null);
    if (area) {
      selectArea(area.id);
    }
  }

  // Clearing the parameter lets the same circle be requested twice in a row.
  useEffect(() => {
    if (circleId !== undefined && request.status === 'ready') {
      navigation.setParams({ focusedCircleId: undefined });
    }
  }, [circleId, navigation, request.status]);

  // A hall that had nothing left to visit opens on what was checked in the meantime.
  useEffect(() =>
    navigation.addListener('focus', () => {
      if (selection?.circle === null && findFirstUnvisited(selection.areaId)) {
        selectArea(selection.areaId);
      }
    }),
  );

  return { selection, request, selectArea, selectCircle };
}
