import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** A caption or a control at the trailing edge of the heading. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {typeof accessory === 'string' ? (
          <Text variant="caption" color="muted">
            {accessory}
          </Text>
        ) : (
          accessory
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
