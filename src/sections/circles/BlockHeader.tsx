import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { groupBy } from '@/domain/collections';
import { useCatalog } from '@/hooks/useCatalog';
import { formatDay, formatDistrict, formatHall } from '@/i18n/catalogText';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { SelectChip } from '@/ui/SelectChip';
import type { BlockSelectionProps } from './types';

// Below this width a Japanese title wraps for some block codes, which would move the grid.
const MIN_WIDTH_FOR_FULL_TITLE = 360;

export function BlockHeader({
  block,
  onSelect,
}: Omit<BlockSelectionProps, 'blocks'>) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const areasByDay = groupBy(useCatalog().areas, area => area.day);
  const areasByDistrict = groupBy(
    areasByDay.get(block.day) ?? [],
    area => area.district,
  );

  function selectDistrict(district: string) {
    if (district !== block.district) {
      onSelect({ day: block.day, district });
    }
  }

  return (
    <ScreenTitle
      title={t('circles.blockTitle', { code: block.code })}
      isCompact={width < MIN_WIDTH_FOR_FULL_TITLE}
    >
      <SelectChip
        title={t('catalog.day')}
        options={Array.from(areasByDay.keys(), day => ({
          value: day,
          label: formatDay(t, day),
        }))}
        value={block.day}
        onChange={day => onSelect({ ...block, day })}
      />
      <SelectChip
        title={t('catalog.district')}
        options={Array.from(areasByDistrict, ([district, areas]) => ({
          value: district,
          label: formatDistrict(t, district),
          description: areas.map(area => formatHall(t, area.hall)).join(' · '),
        }))}
        value={block.district}
        onChange={selectDistrict}
      />
    </ScreenTitle>
  );
}
