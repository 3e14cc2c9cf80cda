import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  isCompact?: boolean;
  /** Controls at the trailing edge. They wrap under a title that leaves no room. */
  children?: ReactNode;
}

export function ScreenTitle({ title, isCompact, children }: Props) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant={isCompact ? 'figure' : 'title'}>
        {title}
      </Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
