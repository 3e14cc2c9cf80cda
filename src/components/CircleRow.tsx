import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import type { CircleReference } from '@/domain/checklist';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useColorLabel } from '@/hooks/useColorLabel';
import { useEntry } from '@/hooks/useEntry';
import { formatCircle, formatSpaceCode } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import { GestureTouchable, Touchable } from '@/ui/Touchable';
import { CircleCut } from './CircleCut';
import { ColorBand } from './ColorBand';
import { VisitedTick } from './VisitedTick';

export const ROW_HEIGHT = 76;
export const ROW_CUT_WIDTH = 43;

interface Props {
  reference: CircleReference;
  onPress: () => void;
  /** Follows the space code: a price or a day. */
  caption?: string;
  /** Replaces the plain name, to highlight a match. */
  name?: ReactNode;
  /** The third line. */
  detail?: ReactNode;
  /** What screen readers say for `detail`. */
  detailLabel?: string;
  /** Further lines, which `detailLabel` describes too. */
  children?: ReactNode;
}

/** A row of the checklist or of search results. A long press opens the color picker. */
export function CircleRow({
  reference,
  onPress,
  caption,
  name,
  detail,
  detailLabel,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useCircleActions();
  const getColorLabel = useColorLabel();
  const { circleId, circle } = reference;
  const entry = useEntry(circleId);
  const colorIndex = entry?.colorIndex ?? null;
  const isVisited = entry?.visited ?? false;
  const circleText = formatCircle(t, circle);
  const labelParts = [
    circleText,
    colorIndex && getColorLabel(colorIndex),
    caption,
    detailLabel,
  ];

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    if (event.nativeEvent.actionName === 'remove') {
      actions.requestRemoval(reference);
    } else {
      actions.openColorPicker(reference);
    }
  }

  return (
    <View testID="circle-row" style={styles.row}>
      {colorIndex && <ColorBand colorIndex={colorIndex} style={styles.band} />}
      <GestureTouchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[
          { name: 'longpress', label: t('catalog.chooseColor') },
          ...(colorIndex
            ? [{ name: 'remove', label: t('catalog.remove') }]
            : []),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        onLongPress={() => actions.openColorPicker(reference)}
        style={styles.main}
      >
        <CircleCut circle={circle} width={ROW_CUT_WIDTH} isDimmed={isVisited} />
        <View style={styles.texts}>
          <View style={styles.firstLine}>
            <Text variant="code">
              {circle
                ? formatSpaceCode(t, circle)
                : t('catalog.unknownCircleId', { circleId })}
            </Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </View>
          <Text
            variant="bodyStrong"
            color={isVisited ? 'muted' : 'text'}
            numberOfLines={1}
          >
            {name ?? circle?.name ?? t('catalog.unknownCircle')}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {children}
        </View>
      </GestureTouchable>
      {(colorIndex !== null || isVisited) && (
        <Touchable
          role="checkbox"
          aria-checked={isVisited}
          aria-label={t('catalog.visitedCircle', { circle: circleText })}
          onPress={() => actions.toggleVisited(reference)}
          style={styles.tick}
        >
          <VisitedTick isVisited={isVisited} size={30} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  band: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    width: 16,
    borderTopRightRadius: radius.tag,
    borderBottomRightRadius: radius.tag,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 27,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  tick: {
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
}));
