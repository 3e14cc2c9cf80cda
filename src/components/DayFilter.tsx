import { useTranslation } from 'react-i18next';
import { useCatalog } from '@/hooks/useCatalog';
import { formatDay } from '@/i18n/catalogText';
import { SegmentedControl } from '@/ui/SegmentedControl';

interface Props {
  /** Null selects all days. */
  day: number | null;
  onChange: (day: number | null) => void;
}

export function DayFilter({ day, onChange }: Props) {
  const { t } = useTranslation();
  const days = new Set(useCatalog().areas.map(area => area.day));
  return (
    <SegmentedControl
      label={t('catalog.day')}
      options={[
        { value: null, label: t('catalog.allDays') },
        ...[...days].map(value => ({ value, label: formatDay(t, value) })),
      ]}
      value={day}
      onChange={onChange}
    />
  );
}
