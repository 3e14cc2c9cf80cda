import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';

interface Props {
  isVisited: boolean;
  size: number;
}

export function VisitedTick({ isVisited, size }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tick,
        isVisited && styles.visited,
        { width: size, height: size },
      ]}
    >
      {isVisited && (
        <Icon name="check-bold" size={size * 0.6} color="onAccent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  visited: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
