import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  isDetailEmphasized?: boolean;
}

/** The band above a group of list rows. */
export function GroupHeader({ title, detail, isDetailEmphasized }: Props) {
  const styles = useStyles();
  return (
    <View role="heading" accessible style={styles.header}>
      <Text variant="captionStrong" color="muted" style={styles.title}>
        {title}
      </Text>
      <Text
        variant="captionStrong"
        color={isDetailEmphasized ? 'accent' : 'muted'}
      >
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    backgroundColor: colors.fill,
  },
  title: { flex: 1 },
}));
