import type { ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Svg from 'react-native-svg';
import { createRectStyle } from './rectStyle';

interface Props {
  /** The part of the parent to draw on. */
  region: LayoutRectangle;
  /** The coordinates that `children` use for `region`. Defaults to the parent's. */
  viewBox?: LayoutRectangle;
  /** The largest factor by which an ancestor's transform can enlarge the drawing without blurring it. */
  resolution?: number;
  zIndex?: number;
  testID?: string;
  children: ReactNode;
}

/**
 * An <Svg> that covers only `region`. A phone rasterizes an <Svg> at its layout size,
 * so this one is laid out `resolution` times as large and scaled back down.
 */
export function RegionSvg({
  region,
  viewBox = region,
  resolution = 1,
  zIndex,
  testID,
  children,
}: Props) {
  const width = region.width * resolution;
  const height = region.height * resolution;
  const x = region.x - (width - region.width) / 2;
  const y = region.y - (height - region.height) / 2;
  return (
    <View
      testID={testID}
      style={[
        createRectStyle({ x, y, width, height }),
        { zIndex, transform: [{ scale: 1 / resolution }] },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
