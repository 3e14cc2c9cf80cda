import { StyleSheet, View } from 'react-native';
import { CUT_ASPECT_RATIO, radius, spacing } from '@/theme/tokens';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

export function DetailSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <View style={styles.hero}>
        <SkeletonBlock style={styles.cut} />
        <View style={styles.lines}>
          <SkeletonBlock style={styles.caption} />
          <SkeletonBlock style={styles.title} />
          <SkeletonBlock style={styles.caption} />
        </View>
      </View>
      <SkeletonBlock style={styles.card} />
      <SkeletonBlock style={styles.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    gap: spacing.xl,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  hero: { flexDirection: 'row', gap: spacing.lg },
  cut: { width: '39%', aspectRatio: CUT_ASPECT_RATIO },
  lines: { flex: 1, gap: spacing.md },
  caption: { width: '60%', height: 16 },
  title: { width: '85%', height: 32 },
  card: { height: 100, borderRadius: radius.card },
});
