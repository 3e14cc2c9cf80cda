import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const PULSE_DURATION_MS = 800;

interface Props {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A loading state that pulses the SkeletonBlocks inside it. */
export function Skeleton({ style, children }: Props) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const pulse = withTiming(0.5, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(pulse, -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      accessible
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: Pick<Props, 'style'>) {
  return <View style={[useStyles().block, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radius.tag, backgroundColor: colors.fill },
}));
