import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  label: string;
  description?: string;
  icon: IconName;
  role?: 'button' | 'link';
  isDestructive?: boolean;
  onPress: () => void;
  /** Shown before the icon. */
  children?: ReactNode;
}

/** A pressable row of a Card. */
export function SettingsRow({
  label,
  description,
  icon,
  role = 'button',
  isDestructive = false,
  onPress,
  children,
}: Props) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
