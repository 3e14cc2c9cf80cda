import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import type { CircleSummary } from '@/domain/catalog';
import type { ColorIndex } from '@/domain/checklist';
import { useCutUri } from '@/hooks/useCutUri';
import { createThemedStyles } from '@/theme/theme';
import { CUT_ASPECT_RATIO, opacities, radius } from '@/theme/tokens';
import { ColorBand } from './ColorBand';
import { CutPlaceholder } from './CutPlaceholder';
import { VisitedTick } from './VisitedTick';

interface Props {
  circle: CircleSummary | null;
  width: number;
  /** Draws the color band along the bottom edge. */
  colorIndex?: ColorIndex | null;
  isDimmed?: boolean;
  hasTick?: boolean;
}

/** A circle's cut, or its placeholder. Hidden from screen readers: the parent names the circle. */
export function CircleCut({
  circle,
  width,
  colorIndex = null,
  isDimmed = false,
  hasTick = false,
}: Props) {
  const styles = useStyles();
  const uri = useCutUri(circle);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasImage = uri !== null && uri !== failedUri;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height: width / CUT_ASPECT_RATIO }]}
    >
      <View style={[styles.content, isDimmed && styles.dimmed]}>
        {hasImage ? (
          <Image
            source={{ uri }}
            // Clears the previous circle's image when a list recycles this cell.
            recyclingKey={uri}
            cachePolicy="memory"
            transition={0}
            draggable={false}
            onError={() => setFailedUri(uri)}
            style={styles.image}
          />
        ) : (
          <CutPlaceholder circle={circle} width={width} />
        )}
      </View>
      {hasTick && <VisitedTick isVisited size={Math.max(20, width * 0.33)} />}
      {colorIndex !== null && (
        <ColorBand colorIndex={colorIndex} style={styles.band} />
      )}
      <View
        style={[styles.border, hasImage && !isDimmed && styles.strongBorder]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.cut,
    backgroundColor: colors.background,
  },
  // Drawn over the image, so that it covers the frame that cuts have.
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.cut,
  },
  strongBorder: { borderColor: colors.cutBorder },
  content: { position: 'absolute', inset: 0 },
  dimmed: { opacity: opacities.visited },
  image: { flex: 1 },
  band: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 18 },
}));
