import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CircleReference } from '@/domain/checklist';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useEntry } from '@/hooks/useEntry';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';

export function VisitedFooter({ reference }: { reference: CircleReference }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toggleVisited } = useCircleActions();
  const isVisited = useEntry(reference.circleId)?.visited ?? false;
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <Button
        size="large"
        variant={isVisited ? 'soft' : 'primary'}
        icon={isVisited ? 'check-circle' : 'check-circle-outline'}
        label={t(isVisited ? 'catalog.visited' : 'catalog.markVisited')}
        onPress={() => toggleVisited(reference)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
