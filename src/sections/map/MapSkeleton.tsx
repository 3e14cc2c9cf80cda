import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

const ISLAND_INDEXES = [0, 1, 2];

export function MapSkeleton() {
  return (
    <Skeleton style={styles.hall}>
      {ISLAND_INDEXES.map(index => (
        <SkeletonBlock key={index} style={styles.island} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hall: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
  },
  island: { width: '20%', height: '56%' },
});
