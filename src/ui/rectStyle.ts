import type { LayoutRectangle } from 'react-native';

/** Returns the style that places a view at `rect` in its parent. */
export function createRectStyle({ x, y, width, height }: LayoutRectangle) {
  'worklet';
  return { position: 'absolute', left: x, top: y, width, height } as const;
}
