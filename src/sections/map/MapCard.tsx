import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

/** At the default text size. */
export const CARD_HEIGHT = 84;

/** The card that floats at the bottom of the map. */
export function MapCard({ children }: { children: ReactNode }) {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
