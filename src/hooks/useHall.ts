import { useCallback } from 'react';
import { loadHall } from '@/database/catalog/tables';
import { useCatalog } from './useCatalog';
import { useQuery } from './useQuery';

/** Loads the geometry of one area of the installed catalog. */
export function useHall(areaId: number) {
  const catalog = useCatalog();
  return useQuery(
    useCallback(() => loadHall(catalog, areaId), [catalog, areaId]),
  );
}
