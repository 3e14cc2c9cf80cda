import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircleCut } from '@/components/CircleCut';
import type { CircleSummary } from '@/domain/catalog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCircle, formatSpaceCode } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useMarkerState } from './useMarkerState';
import type { SpaceChoice } from './useSpaceChoice';

interface Props {
  choice: SpaceChoice | null;
  onClose: () => void;
}

/** Offers both circles of a table side by side, in the order that a visitor sees from the aisle. */
export function SpaceSheet({ choice, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openCircle } = useAppNavigation();
  return (
    <Sheet
      isOpen={choice !== null}
      onClose={onClose}
      title={t('map.chooseCircle')}
    >
      <View style={styles.options}>
        {choice?.circles.map(circle => (
          <CircleOption
            key={circle.id}
            circle={circle}
            onPress={() => {
              onClose();
              openCircle(circle.id, choice.blockCircleIds);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface CircleOptionProps {
  circle: CircleSummary;
  onPress: () => void;
}

function CircleOption({ circle, onPress }: CircleOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorIndex, isVisited } = useMarkerState(circle.id);
  return (
    <Touchable
      aria-label={formatCircle(t, circle)}
      onPress={onPress}
      style={styles.option}
    >
      <CircleCut
        circle={circle}
        width={108}
        colorIndex={colorIndex}
        isDimmed={isVisited}
        hasTick={isVisited}
      />
      <Text variant="code" style={styles.code}>
        {formatSpaceCode(t, circle)}
      </Text>
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {circle.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', gap: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  code: { marginTop: spacing.sm, textAlign: 'center' },
  name: { maxWidth: '100%', textAlign: 'center' },
}));
