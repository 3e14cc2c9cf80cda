import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import tinycolor from 'tinycolor2';
import type { Area } from '@/domain/catalog';
import type { Rect } from '@/domain/map/geometry';
import { useServices } from '@/hooks/appContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useTheme } from '@/theme/theme';
import { darkColors } from '@/theme/tokens';
import { createRectStyle } from '@/ui/rectStyle';

const DARK_LINE_COLOR = tinycolor
  .mix(darkColors.text, darkColors.muted)
  .toHexString();

interface Props {
  area: Area;
  /** Filled beneath the image's lines, so that tables stand out from the floor. */
  tableRows: Rect[];
}

/**
 * An area's hall image at one dp per pixel. The image is lines on a transparent background,
 * because a tint is the only recoloring that both iOS and every Android version support.
 */
export const HallImage = memo(function HallImage({ area, tableRows }: Props) {
  const { isDark, colors } = useTheme();
  const { fileSystem } = useServices().adapters;
  const { directory } = useCatalog();
  const imageRect = {
    x: 0,
    y: 0,
    width: area.mapWidth,
    height: area.mapHeight,
  };
  return (
    <>
      {tableRows.map((row, index) => (
        <View
          key={index}
          style={[createRectStyle(row), { backgroundColor: colors.background }]}
        />
      ))}
      <Image
        testID="hall-image"
        source={{ uri: fileSystem.getUri(`${directory}/${area.mapImagePath}`) }}
        tintColor={isDark ? DARK_LINE_COLOR : null}
        allowDownscaling={false}
        cachePolicy="memory"
        contentFit="fill"
        transition={0}
        draggable={false}
        style={createRectStyle(imageRect)}
      />
    </>
  );
});
