import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing, type ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Palette {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { text: 'onAccent', fill: 'accent' },
  soft: { text: 'accent', fill: 'accentSoft', border: 'accent' },
  outline: { text: 'text', border: 'outline' },
  plain: { text: 'accent' },
  danger: { text: 'onDanger', fill: 'danger' },
  plainDanger: { text: 'danger' },
} satisfies Record<string, Palette>;

const TEXT_VARIANTS = {
  small: 'label',
  medium: 'bodyStrong',
  large: 'section',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: keyof typeof TEXT_VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const palette: Palette = PALETTES[variant];
  const paint = {
    backgroundColor: palette.fill ? colors[palette.fill] : 'transparent',
    borderColor: palette.border ? colors[palette.border] : 'transparent',
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={size === 'small' ? spacing.xs : 0}
      onPress={onPress}
      style={[styles.button, styles[size], paint, style]}
    >
      {isBusy && <ActivityIndicator color={colors[palette.text]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={palette.text} />}
      <Text
        variant={TEXT_VARIANTS[size]}
        color={palette.text}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  small: { minHeight: sizes.chip, borderRadius: radius.chip },
  medium: { minHeight: sizes.button },
  large: { minHeight: sizes.largeButton },
  label: { flexShrink: 1, textAlign: 'center' },
});
