import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { CircleCut } from '@/components/CircleCut';
import { ColorDot } from '@/components/ColorDot';
import type { CircleSummary } from '@/domain/catalog';
import { createReference } from '@/domain/checklist';
import { findNextCircle, findPreviousCircle } from '@/domain/map/route';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useColorLabel } from '@/hooks/useColorLabel';
import { formatCircle, formatSpaceCode } from '@/i18n/catalogText';
import { spacing } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { MapCard } from './MapCard';
import { useMarkerState } from './useMarkerState';

interface Props {
  circle: CircleSummary;
  /** Differs from `circle` after a visit: Next then centers `circle` instead of skipping it. */
  centeredCircle: CircleSummary | null;
  /** Of this hall, in venue order. */
  unvisitedCircles: CircleSummary[];
  onSelectCircle: (circle: CircleSummary) => void;
}

/** Steps through the hall's unvisited circles, and opens the one that it shows. */
export function RouteCard({
  circle,
  centeredCircle,
  unvisitedCircles,
  onSelectCircle,
}: Props) {
  const { t } = useTranslation();
  const { openCircle } = useAppNavigation();
  const { toggleVisited } = useCircleActions();
  const getColorLabel = useColorLabel();
  const { colorIndex, isVisited } = useMarkerState(circle.id);
  const circleIds = unvisitedCircles.map(({ id }) => id);
  const isOnRoute = circleIds.includes(circle.id);
  const count = circleIds.length;
  const caption =
    count === 0
      ? t('map.selected')
      : t(isOnRoute ? 'map.nextCaption' : 'map.selectedCaption', { count });
  const labelParts = [
    formatCircle(t, circle),
    colorIndex && getColorLabel(colorIndex),
    isVisited && t('catalog.visited'),
    caption,
  ];

  function stepTo(target: CircleSummary | undefined) {
    if (target) {
      onSelectCircle(target);
      AccessibilityInfo.announceForAccessibility(formatCircle(t, target));
    }
  }

  return (
    <MapCard>
      <IconButton
        icon="chevron-left"
        iconSize={28}
        label={t('map.previous')}
        isDisabled={count === 0}
        onPress={() => stepTo(findPreviousCircle(unvisitedCircles, circle))}
        style={styles.step}
      />
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={
          isOnRoute ? [{ name: 'visit', label: t('catalog.markVisited') }] : []
        }
        onAccessibilityAction={() => toggleVisited(createReference(circle))}
        onPress={() =>
          openCircle(circle.id, isOnRoute ? circleIds : [circle.id])
        }
        style={styles.main}
      >
        <View>
          <CircleCut
            circle={circle}
            width={44}
            isDimmed={isVisited}
            hasTick={isVisited}
          />
          {colorIndex && (
            <View style={styles.badge}>
              <ColorDot colorIndex={colorIndex} size={20} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
          <Text variant="figure">{formatSpaceCode(t, circle)}</Text>
          <Text variant="label" numberOfLines={1}>
            {circle.name}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="chevron-right"
        iconSize={28}
        label={t('map.next')}
        isDisabled={count === 0}
        onPress={() => stepTo(findNextCircle(unvisitedCircles, centeredCircle))}
        style={styles.step}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  step: { height: 'auto', alignSelf: 'stretch' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  badge: { position: 'absolute', right: -6, bottom: -4 },
});
