import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
