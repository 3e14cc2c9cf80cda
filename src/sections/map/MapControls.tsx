import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Area, CircleSummary } from '@/domain/catalog';
import { groupBy } from '@/domain/collections';
import { findMatchingArea } from '@/domain/map/route';
import { useCatalog } from '@/hooks/useCatalog';
import { formatDay, formatDistrict, formatHall } from '@/i18n/catalogText';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { SelectChip } from '@/ui/SelectChip';

export const CONTROLS_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface Props {
  areaId: number;
  /** Of every area. */
  unvisitedCircles: CircleSummary[];
  onSelectArea: (areaId: number) => void;
  onFit: () => void;
}

/** The day, district and hall selectors, and the fit button. */
export function MapControls({
  areaId,
  unvisitedCircles,
  onSelectArea,
  onFit,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { areas } = useCatalog();
  const area = areas.find(({ id }) => id === areaId);
  if (!area) {
    return null;
  }
  const dayAreas = areas.filter(({ day }) => day === area.day);
  const districtAreas = dayAreas.filter(
    ({ district }) => district === area.district,
  );
  const selectorProps = { area, unvisitedCircles, onSelectArea };
  return (
    <View style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}>
      <StatusBarScrim />
      <View style={styles.selectors}>
        <AreaSelector
          {...selectorProps}
          title={t('catalog.day')}
          areas={areas}
          getLabel={({ day }) => formatDay(t, day)}
        />
        <AreaSelector
          {...selectorProps}
          title={t('catalog.district')}
          areas={dayAreas}
          getLabel={({ district }) => formatDistrict(t, district)}
        />
        {districtAreas.length > 1 && (
          <AreaSelector
            {...selectorProps}
            title={t('catalog.hall')}
            areas={districtAreas}
            getLabel={({ hall }) => formatHall(t, hall)}
          />
        )}
      </View>
      <IconButton
        icon="fit-to-screen-outline"
        label={t('map.fit')}
        onPress={onFit}
        style={styles.control}
      />
    </View>
  );
}

interface AreaSelectorProps extends Pick<
  Props,
  'unvisitedCircles' | 'onSelectArea'
> {
  title: string;
  area: Area;
  /** The areas with equal labels make one option. */
  areas: Area[];
  getLabel: (area: Area) => string;
}

function AreaSelector({
  title,
  area,
  areas,
  getLabel,
  unvisitedCircles,
  onSelectArea,
}: AreaSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const areasByLabel = groupBy(areas, getLabel);
  const options = [...areasByLabel].map(([label, optionAreas]) => {
    const areaIds = new Set(optionAreas.map(({ id }) => id));
    const count = unvisitedCircles.filter(({ areaId }) =>
      areaIds.has(areaId),
    ).length;
    const description =
      count > 0 ? t('common.unvisitedCount', { count }) : undefined;
    return { value: label, label, description };
  });

  function selectOption(label: string) {
    const candidates = areasByLabel.get(label) ?? [];
    const match = findMatchingArea(candidates, area, unvisitedCircles);
    if (match && match.id !== area.id) {
      onSelectArea(match.id);
    }
  }

  return (
    <SelectChip
      title={title}
      options={options}
      value={getLabel(area)}
      onChange={selectOption}
      style={[styles.control, styles.chip]}
    />
  );
}

/** Fades the map out beneath the status bar, whose icons would be lost among the lines. */
function StatusBarScrim() {
  const styles = useStyles();
  const { surface } = useTheme().colors;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="mapScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.45} stopColor={surface} stopOpacity={1} />
            <Stop offset={1} stopColor={surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#mapScrim)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  scrim: { pointerEvents: 'none' },
  selectors: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    pointerEvents: 'box-none',
  },
  control: {
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  chip: { gap: 2, paddingLeft: 10, paddingRight: 6 },
}));
