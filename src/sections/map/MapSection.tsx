import { View } from 'react-native';
import { LoadError } from '@/components/LoadError';
import { ToastHost } from '@/components/ToastHost';
import { useAppStore } from '@/hooks/appContext';
import { createThemedStyles } from '@/theme/theme';
import { HallSection } from './HallSection';
import { MapSkeleton } from './MapSkeleton';
import { useMapSelection } from './useMapSelection';

export function MapSection() {
  const styles = useStyles();
  const { selection, request, selectArea, selectCircle } = useMapSelection();
  const hasChecklistFailed = useAppStore(
    'checklist',
    state => state.status === 'failed',
  );
  const loadChecklist = useAppStore('checklist', state => state.loadChecklist);

  if (hasChecklistFailed || request.status === 'failed') {
    const retry = hasChecklistFailed
      ? () => void loadChecklist()
      : request.retryQuery;
    return (
      <View style={styles.floor}>
        <LoadError onRetry={retry} />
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
