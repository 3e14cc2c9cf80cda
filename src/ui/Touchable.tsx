import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  Pressable as GesturePressable,
  type PressableProps as GesturePressableProps,
} from 'react-native-gesture-handler';
import { opacities } from '@/theme/tokens';

// TalkBack presses a native button at (0, 0), which Gesture Handler's Pressable discards as outside its bounds.
const ORIGIN_HIT_SLOP = { top: 1, left: 1 };

interface StaticProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button with the app's pressed and disabled states. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, keyof StaticProps> & StaticProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

/** A Touchable for use inside a pan or swipe gesture, which cancels the press. Its role is always 'button'. */
export function GestureTouchable({
  style,
  ...props
}: Omit<GesturePressableProps, keyof StaticProps | 'role'> & StaticProps) {
  return (
    <GesturePressable
      role="button"
      // Only core components translate aria-label, and this one is a native button.
      accessibilityLabel={props['aria-label']}
      hitSlop={ORIGIN_HIT_SLOP}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
