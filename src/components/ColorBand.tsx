import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorIndex } from '@/domain/checklist';
import { checklistColors } from '@/theme/checklistColors';
import { Text } from '@/ui/Text';

interface Props {
  colorIndex: ColorIndex;
  style: StyleProp<ViewStyle>;
}

/** A strip in a checklist color, with the color's number. Hidden from screen readers: the parent names the color. */
export function ColorBand({ colorIndex, style }: Props) {
  const { fill, onFill } = checklistColors[colorIndex];
  return (
    <View
      testID="color-band"
      aria-hidden
      style={[styles.band, { backgroundColor: fill }, style]}
    >
      <Text
        variant="smallCode"
        allowFontScaling={false}
        style={{ color: onFill }}
      >
        {colorIndex}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', justifyContent: 'center' },
});
