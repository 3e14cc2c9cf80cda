import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CircleCut } from '@/components/CircleCut';
import { ColorDot } from '@/components/ColorDot';
import type { Circle, CircleSummary } from '@/domain/catalog';
import type { CircleReference } from '@/domain/checklist';
import { useCatalog } from '@/hooks/useCatalog';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useColorLabel } from '@/hooks/useColorLabel';
import { useEntry } from '@/hooks/useEntry';
import { formatDay, formatHall, formatSpaceCode } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { MAX_FONT_SCALE, radius, sizes, spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const CUT_WIDTH_FRACTION = 0.36;
const MAX_CUT_WIDTH = 180;

interface Props {
  reference: CircleReference;
  /** Null when the catalog does not list the circle. */
  listedCircle: Circle | null;
}

export function HeroSection({ reference, listedCircle }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  // Larger text takes width from the cut, so that the space code stays on one line.
  const cutWidth =
    (width * CUT_WIDTH_FRACTION) / Math.min(fontScale, MAX_FONT_SCALE);
  const { openColorPicker } = useCircleActions();
  const { circleId, circle } = reference;
  const colorIndex = useEntry(circleId)?.colorIndex;
  return (
    <>
      <View style={styles.hero}>
        <Touchable
          aria-label={t('catalog.chooseColor')}
          onPress={() => openColorPicker(reference)}
        >
          <CircleCut
            circle={circle}
            width={Math.min(cutWidth, MAX_CUT_WIDTH)}
            colorIndex={colorIndex}
          />
        </Touchable>
        <View style={styles.texts}>
          {circle && <DayLine circle={circle} />}
          <Text role="heading" variant="title">
            {circle
              ? formatSpaceCode(t, circle)
              : t('catalog.unknownCircleId', { circleId })}
          </Text>
          <Text variant="heading" selectable>
            {circle?.name ?? t('catalog.unknownCircle')}
          </Text>
          {listedCircle && <Credits circle={listedCircle} />}
          <ColorButton reference={reference} />
        </View>
      </View>
      {!listedCircle && (
        <Banner
          icon="information-outline"
          message={t(circle ? 'detail.delisted' : 'detail.unknown')}
        />
      )}
    </>
  );
}

function DayLine({ circle }: { circle: CircleSummary }) {
  const { t, i18n } = useTranslation();
  const date = useCatalog().dates[circle.day - 1];
  const weekday = date && dayjs(date).locale(i18n.language).format('ddd');
  const parts = [formatDay(t, circle.day), weekday, formatHall(t, circle.hall)];
  return (
    <Text variant="caption" color="muted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function Credits({ circle: { nameReading, author } }: { circle: Circle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {nameReading !== '' && (
        <Text variant="caption" color="muted">
          {nameReading}
        </Text>
      )}
      {author !== '' && (
        <View style={styles.author}>
          <Icon name="fountain-pen-tip" size={16} color="muted" />
          <Text
            aria-label={t('detail.author', { author })}
            selectable
            style={styles.shrinking}
          >
            {author}
          </Text>
        </View>
      )}
    </>
  );
}

function ColorButton({ reference }: Pick<Props, 'reference'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getColorLabel = useColorLabel();
  const { openColorPicker } = useCircleActions();
  const colorIndex = useEntry(reference.circleId)?.colorIndex;
  const label = colorIndex
    ? getColorLabel(colorIndex)
    : t('detail.addToChecklist');
  return (
    <Touchable
      aria-label={colorIndex ? t('detail.changeColor', { label }) : label}
      hitSlop={spacing.xs}
      onPress={() => openColorPicker(reference)}
      style={[styles.colorButton, !colorIndex && styles.addButton]}
    >
      {colorIndex ? (
        <ColorDot colorIndex={colorIndex} size={22} />
      ) : (
        <Icon name="plus" size={sizes.smallIcon} color="accent" />
      )}
      <Text
        variant="label"
        color={colorIndex ? 'text' : 'accent'}
        style={styles.shrinking}
      >
        {label}
      </Text>
      {colorIndex && <Icon name="chevron-down" size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  texts: { flex: 1 },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 6,
  },
  shrinking: { flexShrink: 1 },
  colorButton: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.fill,
  },
  addButton: { backgroundColor: colors.accentSoft },
}));
