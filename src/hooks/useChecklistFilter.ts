import type { ChecklistFilter } from '@/domain/checklist';
import { useAppStore, useStores } from './appContext';
import { useCatalog } from './useCatalog';
import { useSave } from './useSave';

/** The checklist's filter, which is stored per edition. */
export function useChecklistFilter() {
  const { editionId } = useCatalog();
  const { preferences } = useStores();
  const runWrite = useSave();
  const filter = useAppStore('checklistView', state => state.filter);
  const changeFilter = (changes: Partial<ChecklistFilter>) =>
    runWrite(() =>
      preferences.getState().updateEditionPreferences(editionId, {
        filter: { ...filter, ...changes },
      }),
    );
  return { filter, changeFilter };
}
