import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { GestureTouchable } from './Touchable';

const OPEN_OPACITY = 0.5;

interface Props {
  /** From -1 while the sheet is closed to 0 while it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

/** Replaces bottom-sheet's backdrop, which screen readers cannot activate and whose hint is always English. */
export function SheetBackdrop({ animatedIndex, onPress }: Props) {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.get(),
      [-1, 0],
      [0, OPEN_OPACITY],
      'clamp',
    ),
  }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      {/* Unlike a Touchable, this ignores the release of the long press that opened the sheet. */}
      <GestureTouchable
        aria-label={t('common.close')}
        onPress={onPress}
        // VoiceOver would otherwise tap the center of the screen, which a tall sheet covers.
        onAccessibilityTap={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'black' },
});
