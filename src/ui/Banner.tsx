import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface Props {
  icon: IconName;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline notice or error. */
export function Banner({ icon, message, isError = false, action }: Props) {
  const styles = useStyles();
  useVoiceOverAnnouncement(isError ? message : undefined);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, isError && styles.error]}
    >
      <Icon name={icon} size={20} color={isError ? 'danger' : 'muted'} />
      <Text
        variant="label"
        color={isError ? 'danger' : 'text'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          size="small"
          variant={isError ? 'plainDanger' : 'plain'}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  error: { backgroundColor: colors.dangerSoft },
  message: { flex: 1, paddingVertical: spacing.xs },
  action: { marginRight: -spacing.sm },
}));
