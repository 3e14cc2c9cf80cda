import { StyleSheet, View } from 'react-native';
import type { ColorIndex } from '@/domain/checklist';
import { checklistColors } from '@/theme/checklistColors';
import { radius } from '@/theme/tokens';
import { Text } from '@/ui/Text';

interface Props {
  colorIndex: ColorIndex;
  size: number;
}

export function ColorDot({ colorIndex, size }: Props) {
  const { fill, onFill } = checklistColors[colorIndex];
  return (
    <View
      aria-hidden
      style={[styles.dot, { width: size, height: size, backgroundColor: fill }]}
    >
      <Text
        variant="code"
        allowFontScaling={false}
        style={{ color: onFill, fontSize: size * 0.55, lineHeight: size }}
      >
        {colorIndex}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
