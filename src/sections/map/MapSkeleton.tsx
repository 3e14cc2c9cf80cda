import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

const ISLAND_INDEXES = [0, 1, 2];

export function MapSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.hall}>
      {ISLAND_INDEXES.map(index => (
        <SkeletonBlock key={index} style={styles.island} />
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  hall: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
  },
  // The default fill barely differs from the map's background.
  island: { width: '20%', height: '56%', backgroundColor: colors.border },
}));
