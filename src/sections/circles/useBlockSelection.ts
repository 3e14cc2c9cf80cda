import { useCallback, useMemo } from 'react';
import {
  findNearestBlock,
  listVenueBlocks,
  type BlockLocation,
} from '@/domain/venue';
import { useAppStore, useStores } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useSave } from '@/hooks/useSave';
import { selectEditionPreferences } from '@/stores/preferences/store';

/** The block on screen, which is stored in the preferences so that it survives a restart. */
export function useBlockSelection() {
  const catalog = useCatalog();
  const { preferences } = useStores();
  const runWrite = useSave();
  const lastBlock = useAppStore(
    'preferences',
    state => selectEditionPreferences(state).lastBlock,
  );
  const blocks = useMemo(() => listVenueBlocks(catalog), [catalog]);

  const selectBlock = useCallback(
    (location: BlockLocation) => {
      const block = findNearestBlock(blocks, location);
      if (block) {
        const { day, district, hall, code } = block;
        runWrite(() =>
          preferences.getState().updateEditionPreferences(catalog.editionId, {
            lastBlock: { day, district, hall, code },
          }),
        );
      }
    },
    [blocks, catalog, preferences, runWrite],
  );

  return { blocks, block: findNearestBlock(blocks, lastBlock), selectBlock };
}
