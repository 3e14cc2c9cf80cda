import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import type { Option } from './option';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet that chooses one of `options` and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              <View style={styles.texts}>
                <Text variant="section" color={isSelected ? 'accent' : 'text'}>
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text variant="caption" color="muted">
                    {option.description}
                  </Text>
                )}
              </View>
              {isSelected && <Icon name="check" color="accent" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { gap: spacing.sm },
  option: {
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  texts: { flex: 1 },
}));
