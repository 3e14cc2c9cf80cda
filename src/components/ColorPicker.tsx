import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLOR_INDEXES, type CircleReference } from '@/domain/checklist';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useColorLabel } from '@/hooks/useColorLabel';
import { useEntry } from '@/hooks/useEntry';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { CircleHeading } from './CircleHeading';
import { ColorDot } from './ColorDot';

interface Props {
  reference: CircleReference;
  onClose: () => void;
}

export function ColorPicker({ reference, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useCircleActions();
  const getColorLabel = useColorLabel();
  const currentColorIndex = useEntry(reference.circleId)?.colorIndex ?? null;
  return (
    <>
      <CircleHeading circle={reference.circle} />
      <View role="radiogroup" style={styles.grid}>
        {COLOR_INDEXES.map(colorIndex => (
          <Touchable
            key={colorIndex}
            role="radio"
            aria-checked={colorIndex === currentColorIndex}
            aria-label={`${colorIndex}: ${getColorLabel(colorIndex)}`}
            onPress={() => {
              onClose();
              actions.setColor(reference, colorIndex);
            }}
            style={[
              styles.option,
              colorIndex === currentColorIndex && styles.selected,
            ]}
          >
            <ColorDot colorIndex={colorIndex} size={34} />
            <Text
              variant="captionStrong"
              numberOfLines={2}
              style={styles.label}
            >
              {getColorLabel(colorIndex)}
            </Text>
          </Touchable>
        ))}
      </View>
      {currentColorIndex !== null && (
        <Button
          label={t('catalog.remove')}
          icon="trash-can-outline"
          variant="plainDanger"
          onPress={() => {
            onClose();
            actions.requestRemoval(reference);
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { textAlign: 'center' },
}));
