import { View } from 'react-native';
import { LoadError } from '@/components/LoadError';
import { ToastHost } from '@/components/ToastHost';
import { createThemedStyles } from '@/theme/theme';
import { HallSection } from './HallSection';
import { MapSkeleton } from './MapSkeleton';
import { useMapSelection } from './useMapSelection';

export function MapSection() {
  const styles = useStyles();
  const { selection, request, selectArea, selectCircle } = useMapSelection();

  if (request.status === 'failed') {
    return (
      <View style={styles.floor}>
        <LoadError onRetry={request.retryQuery} />
        <ToastHost />
      </View>
    );
  }
  return (
    <View style={styles.floor}>
      {selection ? (
        <HallSection
          selection={selection}
          onSelectArea={selectArea}
          onSelectCircle={selectCircle}
        />
      ) : (
        <MapSkeleton />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  floor: { flex: 1, backgroundColor: colors.surface },
}));
