import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** A checkbox or radio chip reports `isSelected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  count,
  accessibilityLabel = count === undefined ? label : `${label} ${count}`,
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled,
  style,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={isSelected ? 'accent' : 'muted'}>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 1.5,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.chip,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
