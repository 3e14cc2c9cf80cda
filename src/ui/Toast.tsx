import Animated, { FadeInDown } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/theme';
import { durations, radius, sizes, spacing } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: Props) {
  const styles = useStyles();
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(durations.medium)}
      style={styles.toast}
    >
      <Text
        variant="label"
        color="onInverse"
        numberOfLines={3}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" color="inverseAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
