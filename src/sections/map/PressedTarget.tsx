import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Rect } from '@/domain/map/geometry';
import { createThemedStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { createRectStyle } from '@/ui/rectStyle';

const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

/** The pressed state of a cut or a table. It shows at once, while the tap waits for a second one. */
export function PressedTarget({ rect }: { rect: SharedValue<Rect | null> }) {
  const styles = useStyles();
  const rectStyle = useAnimatedStyle(() =>
    createRectStyle(rect.get() ?? EMPTY_RECT),
  );
  return (
    <Animated.View testID="pressed-target" style={[styles.target, rectStyle]} />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    borderRadius: radius.cut,
    backgroundColor: colors.accent,
    opacity: 0.35,
  },
}));
