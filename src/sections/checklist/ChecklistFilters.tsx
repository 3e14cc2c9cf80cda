import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { ColorDot } from '@/components/ColorDot';
import { DayFilter } from '@/components/DayFilter';
import { COLOR_INDEXES } from '@/domain/checklist';
import { toggleValue } from '@/domain/collections';
import { useAppStore } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useChecklistFilter } from '@/hooks/useChecklistFilter';
import { useColorLabel } from '@/hooks/useColorLabel';
import { formatDistrict } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { Touchable } from '@/ui/Touchable';

export function ChecklistFilters() {
  const styles = useStyles();
  const { filter, changeFilter } = useChecklistFilter();
  return (
    <View>
      <View style={styles.days}>
        <DayFilter day={filter.day} onChange={day => changeFilter({ day })} />
      </View>
      <DistrictFilter />
      <ColorFilter />
    </View>
  );
}

function DistrictFilter() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filter, changeFilter } = useChecklistFilter();
  const districts = new Set(useCatalog().areas.map(area => area.district));
  const counts = useAppStore(
    'checklistView',
    useShallow(view => view.districtCounts),
  );
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
    >
      <View
        role="radiogroup"
        aria-label={t('catalog.district')}
        style={styles.districts}
      >
        <Chip
          role="radio"
          label={t('checklist.allDistricts')}
          isSelected={filter.district === null}
          onPress={() => changeFilter({ district: null })}
        />
        {[...districts].map(district => (
          <Chip
            key={district}
            role="radio"
            label={formatDistrict(t, district)}
            count={counts.get(district) ?? 0}
            isSelected={filter.district === district}
            onPress={() => changeFilter({ district })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function ColorFilter() {
  const { t } = useTranslation();
  const styles = useStyles();
  const getColorLabel = useColorLabel();
  const { filter, changeFilter } = useChecklistFilter();
  return (
    <View role="group" aria-label={t('checklist.colors')} style={styles.colors}>
      {COLOR_INDEXES.map(colorIndex => {
        const isSelected = filter.colorIndexes.includes(colorIndex);
        return (
          <Touchable
            key={colorIndex}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${colorIndex}: ${getColorLabel(colorIndex)}`}
            onPress={() =>
              changeFilter({
                colorIndexes: toggleValue(filter.colorIndexes, colorIndex),
              })
            }
            style={styles.color}
          >
            <View style={isSelected && styles.ring}>
              <ColorDot colorIndex={colorIndex} size={isSelected ? 26 : 23} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  days: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  districts: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  colors: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  color: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 1.5,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.round,
  },
}));
