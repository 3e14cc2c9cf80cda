import { StyleSheet, View } from 'react-native';
import { CUT_ASPECT_RATIO, spacing } from '@/theme/tokens';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { CUT_GAP, useGridLayout } from './useGridLayout';

const ROW_COUNT = 6;

export function CutGridSkeleton() {
  const { columnCount } = useGridLayout();
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (__, columnIndex) => (
            <SkeletonBlock key={columnIndex} style={styles.cut} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    gap: spacing.xl,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  row: { flexDirection: 'row', gap: CUT_GAP },
  cut: { flex: 1, aspectRatio: CUT_ASPECT_RATIO },
});
