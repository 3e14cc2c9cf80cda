import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { ChecklistFilter } from '@/domain/checklist';
import {
  buildChecklistView,
  normalizeFilter,
  type ChecklistView,
} from '@/domain/checklistView';
import type { CatalogStore } from '../catalog/store';
import type { ChecklistStore } from '../checklist/types';
import {
  selectEditionPreferences,
  type PreferencesStore,
} from '../preferences/store';

/** A hall group's key for its header, or a circle ID for its row. */
export type ListItem = string | number;

export interface ChecklistViewState extends ChecklistView {
  filter: ChecklistFilter;
  /** Keeps its identity while its content is equal, so that a tick does not re-render the list. */
  listItems: ListItem[];
}

/** Derives the Checklist screen's rows and totals from the entries and the filter. */
export function createChecklistViewStore(
  checklistStore: ChecklistStore,
  preferencesStore: PreferencesStore,
  catalogStore: CatalogStore,
) {
  function deriveState(previous?: ChecklistViewState): ChecklistViewState {
    const { entries, undos } = checklistStore.getState();
    const filter = normalizeFilter(
      selectEditionPreferences(preferencesStore.getState()).filter,
      catalogStore.getState().catalog?.areas ?? [],
    );
    const view = buildChecklistView(entries.values(), filter, circleId =>
      undos.has(circleId),
    );
    const listItems = [...view.groups.values()].flatMap(({ key, circleIds }) =>
      circleIds.length > 0 ? [key, ...circleIds] : [],
    );
    return {
      ...view,
      filter: reuseIfEqual(previous?.filter, filter),
      listItems: reuseIfEqual(previous?.listItems, listItems),
    };
  }

  const store = createStore<ChecklistViewState>()(() => deriveState());
  const updateView = () => store.setState(deriveState);
  checklistStore.subscribe(updateView);
  catalogStore.subscribe(updateView);
  preferencesStore.subscribe((state, previous) => {
    const { filter } = selectEditionPreferences(state);
    if (filter !== selectEditionPreferences(previous).filter) {
      updateView();
    }
  });
  return store;
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}
