import { useTranslation } from 'react-i18next';
import type { ColorIndex } from '@/domain/checklist';
import { useAppStore } from './appContext';

/** Returns a function that gives the user's label for a color, or "Color N". */
export function useColorLabel(): (colorIndex: ColorIndex) => string {
  const { t } = useTranslation();
  const labels = useAppStore('preferences', state => state.values.colorLabels);
  return colorIndex =>
    labels[colorIndex]?.trim() || t('catalog.colorNumber', { colorIndex });
}
