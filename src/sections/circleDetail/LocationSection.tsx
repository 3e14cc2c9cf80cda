import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HallImage } from '@/components/HallImage';
import { SpaceHighlight } from '@/components/SpaceHighlight';
import type { Circle } from '@/domain/catalog';
import {
  createRectAround,
  doRectsIntersect,
  getCenter,
} from '@/domain/map/geometry';
import type { Hall } from '@/domain/map/hall';
import { getSideRect } from '@/domain/map/tables';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntry } from '@/hooks/useEntry';
import { useHall } from '@/hooks/useHall';
import { formatSpaceCode } from '@/i18n/catalogText';
import { checklistColors } from '@/theme/checklistColors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const TABLE_DP = 34;
const MAP_HEIGHT = 164;
/** Wider than the mini-map is on any phone. */
const MAX_MAP_WIDTH = 1000;

export function LocationSection({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openMapAt } = useAppNavigation();
  const hall = useHall(circle.areaId);
  const openMap = () => openMapAt(circle.id);
  return (
    <Section
      title={t('map.location')}
      accessory={
        <Touchable hitSlop={spacing.md} onPress={openMap}>
          <Text variant="bodyStrong" color="accent">
            {t('map.openMap')}
          </Text>
        </Touchable>
      }
    >
      {hall.status === 'failed' ? (
        <View style={styles.map}>
          <Text color="muted">{t('common.couldNotLoad')}</Text>
          <Button
            label={t('common.retry')}
            variant="soft"
            onPress={hall.retryQuery}
          />
        </View>
      ) : (
        <Touchable
          aria-label={t('map.showOnMap', {
            spaceCode: formatSpaceCode(t, circle),
          })}
          onPress={openMap}
          style={styles.map}
        >
          {hall.data && <MiniMap hall={hall.data} circle={circle} />}
        </Touchable>
      )}
    </Section>
  );
}

/** Draws the hall with the circle's space at the center of the parent. */
function MiniMap({ hall, circle }: { hall: Hall; circle: Circle }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorIndex = useEntry(circle.id)?.colorIndex;
  const center = getCenter(getSideRect(circle, circle.side));
  const scale = TABLE_DP / hall.tableSize;
  const visibleRect = createRectAround(center, {
    width: MAX_MAP_WIDTH / scale,
    height: MAP_HEIGHT / scale,
  });
  const transform = [
    { scale },
    { translateX: -center.x },
    { translateY: -center.y },
  ];
  return (
    <View style={[styles.origin, { transform }]}>
      <HallImage
        area={hall.area}
        tableRows={hall.tableRows.filter(row =>
          doRectsIntersect(row, visibleRect),
        )}
      />
      <SpaceHighlight
        table={circle}
        side={circle.side}
        fill={colorIndex ? checklistColors[colorIndex].fill : colors.outline}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    height: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  origin: { width: 1, height: 1, pointerEvents: 'none' },
}));
