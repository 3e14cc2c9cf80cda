import { createStore } from 'zustand';
import type { CircleReference } from '@/domain/checklist';

/** The color picker or the removal confirmation, which any screen can open. */
interface CircleSheet {
  kind: 'color' | 'remove';
  reference: CircleReference;
}

export interface CircleSheetState {
  sheet: CircleSheet | null;
  openSheet: (sheet: CircleSheet) => void;
  closeSheet: () => void;
}

export function createCircleSheetStore() {
  return createStore<CircleSheetState>()(set => ({
    sheet: null,
    openSheet: sheet => set({ sheet }),
    closeSheet: () => set({ sheet: null }),
  }));
}
