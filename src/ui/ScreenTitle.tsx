import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** Controls at the trailing edge. They wrap under a title that leaves no room. */
  children?: ReactNode;
}

export function ScreenTitle({ title, children }: Props) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title">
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
