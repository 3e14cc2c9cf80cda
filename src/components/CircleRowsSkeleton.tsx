import { StyleSheet, View } from 'react-native';
import { CUT_ASPECT_RATIO, spacing } from '@/theme/tokens';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { ROW_CUT_WIDTH, ROW_HEIGHT } from './CircleRow';

const ROW_COUNT = 8;

export function CircleRowsSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock style={styles.cut} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.shortLine} />
            <SkeletonBlock style={styles.longLine} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 27,
  },
  cut: { width: ROW_CUT_WIDTH, aspectRatio: CUT_ASPECT_RATIO },
  lines: { flex: 1, gap: spacing.sm },
  shortLine: { width: '35%', height: 16 },
  longLine: { width: '65%', height: 14 },
});
