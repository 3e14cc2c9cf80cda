import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CircleSummary } from '@/domain/catalog';
import { findNextUnvisitedArea, listCheckedCircles } from '@/domain/map/route';
import { useAppStore } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { formatArea } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { MapCard } from './MapCard';

interface Props {
  areaId: number;
  /** Of every area. */
  unvisitedCircles: CircleSummary[];
  onSelectArea: (areaId: number) => void;
}

/** The card of a hall with nothing left to visit. It links to the next hall with unvisited circles. */
export function StatusCard({ areaId, unvisitedCircles, onSelectArea }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { areas } = useCatalog();
  const checkedCount = useAppStore(
    'checklist',
    state => listCheckedCircles(state.entries, areaId).length,
  );
  const isComplete = checkedCount > 0;
  const nextArea = findNextUnvisitedArea(areas, areaId, unvisitedCircles);
  const hint = nextArea
    ? t('map.goToArea', {
        area: formatArea(t, nextArea),
        count: unvisitedCircles.filter(circle => circle.areaId === nextArea.id)
          .length,
      })
    : isComplete
      ? t('map.allVisitedHint', { count: checkedCount })
      : t('map.nothingCheckedHint');

  const content = (
    <>
      <View style={[styles.disc, isComplete && styles.completeDisc]}>
        <Icon
          name={isComplete ? 'flag-checkered' : 'map-marker-plus-outline'}
          color={isComplete ? 'onAccent' : 'accent'}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {t(isComplete ? 'map.allVisited' : 'map.nothingChecked')}
        </Text>
        <Text
          variant={nextArea ? 'label' : 'caption'}
          color={nextArea ? 'accent' : 'muted'}
        >
          {hint}
        </Text>
      </View>
    </>
  );
  return (
    <MapCard>
      {nextArea ? (
        <Touchable onPress={() => onSelectArea(nextArea.id)} style={styles.row}>
          {content}
          <Icon name="arrow-right" color="accent" />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </MapCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  disc: {
    padding: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  completeDisc: { backgroundColor: colors.accent },
  texts: { flex: 1, gap: 2 },
}));
