import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LoadError } from '@/components/LoadError';
import { ToastHost } from '@/components/ToastHost';
import { findCircle } from '@/database/catalog/circles';
import { createReference } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useQuery } from '@/hooks/useQuery';
import { spacing } from '@/theme/tokens';
import { AboutSection } from './AboutSection';
import { DetailBar } from './DetailBar';
import { DetailSkeleton } from './DetailSkeleton';
import { HeroSection } from './HeroSection';
import { ItemsSection } from './ItemsSection';
import { LocationSection } from './LocationSection';
import { MemoSection } from './MemoSection';
import { VisitedFooter } from './VisitedFooter';

// The scroll offset at which the hero's space code has left the screen.
const TITLE_REVEAL_OFFSET = 64;

interface Props {
  circleId: number;
  circleIds: number[];
  onStep: (circleId: number) => void;
}

export function CircleDetail({ circleId, circleIds, onStep }: Props) {
  const catalog = useCatalog();
  const query = useQuery(
    useCallback(() => findCircle(catalog, circleId), [catalog, circleId]),
  );
  const lastKnownCircle = useAppStore(
    'checklist',
    state => state.entries.get(circleId)?.circle ?? null,
  );
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const circle = query.data ?? null;
  const reference = circle
    ? createReference(circle)
    : { circleId, circle: lastKnownCircle };

  return (
    <>
      <DetailBar
        reference={reference}
        circleIds={circleIds}
        isTitleVisible={isTitleVisible}
        onStep={nextCircleId => {
          setIsTitleVisible(false);
          onStep(nextCircleId);
        }}
      />
      <View style={styles.body}>
        {query.status === 'loading' && <DetailSkeleton />}
        {query.status === 'failed' && <LoadError onRetry={query.retryQuery} />}
        {query.status === 'ready' && (
          <KeyboardAwareScrollView
            key={circleId}
            bottomOffset={spacing.xxl * 2}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              setIsTitleVisible(
                nativeEvent.contentOffset.y > TITLE_REVEAL_OFFSET,
              )
            }
          >
            <View style={styles.content}>
              <HeroSection reference={reference} listedCircle={circle} />
              <MemoSection reference={reference} />
              <ItemsSection reference={reference} />
              {circle && <LocationSection circle={circle} />}
              {circle && <AboutSection circle={circle} />}
            </View>
          </KeyboardAwareScrollView>
        )}
        <ToastHost />
      </View>
      <VisitedFooter reference={reference} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
