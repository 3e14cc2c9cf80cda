import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// On a shorter window, the ring around the icon would push the action out of view.
const MIN_HEIGHT_FOR_RING = 600;

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills its parent with an empty, error or offline state and the action that resolves it. */
export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasRing = height >= MIN_HEIGHT_FOR_RING * fontScale;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View style={hasRing && styles.ring}>
        <View style={hasRing && styles.disc}>
          <Icon name={icon} size={36} color="accent" />
        </View>
      </View>
      <Text variant="section" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="soft" style={styles.action} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderWidth: 3,
    borderStyle: 'dotted',
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  disc: {
    padding: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  text: { textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
