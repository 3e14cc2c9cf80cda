import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/appContext';
import { formatYen } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing, typography } from '@/theme/tokens';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

export function ChecklistFooter() {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = useAppStore('checklistView', view => view.totals);
  const hasItemData = useAppStore(
    'catalog',
    state => state.itemCatalog !== null,
  );
  const { circleCount, visitedCount, purchasedTotal, leftToBuyTotal } = totals;
  const hasCircles = circleCount > 0;
  const hasPlan = purchasedTotal > 0 || leftToBuyTotal > 0;
  if (!hasCircles && !hasPlan) {
    return null;
  }
  return (
    <View testID="checklist-footer" style={styles.footer}>
      <View style={styles.counts}>
        <Text variant="bodyStrong">
          {t('catalog.circleCount', { count: circleCount })} ·{' '}
          {t('checklist.visitedCount', { count: visitedCount })}
        </Text>
        {hasItemData && totals.unpricedCount > 0 && (
          <Text variant="caption" color="muted">
            {t('checklist.unpriced', { count: totals.unpricedCount })}
          </Text>
        )}
      </View>
      <ProgressBar
        label={t('checklist.progress')}
        fraction={hasCircles ? visitedCount / circleCount : 0}
      />
      <View>
        {hasItemData && (
          <Text variant="caption" color="muted" style={styles.totals}>
            <Trans
              i18nKey="checklist.totals"
              values={{
                newTotal: formatYen(totals.newTotal),
                backTotal: formatYen(totals.backTotal),
                total: formatYen(totals.newTotal + totals.backTotal),
              }}
              components={{
                amount: <Text variant="code" style={styles.totals} />,
                total: <Text variant="figure" />,
              }}
            />
          </Text>
        )}
        {hasPlan && (
          <Text variant="caption" color="muted">
            {t('checklist.plan', {
              purchased: formatYen(purchasedTotal),
              left: formatYen(leftToBuyTotal),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 6px ${colors.shadow}`,
  },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: 2,
  },
  // The line holds the larger total.
  totals: { lineHeight: typography.figure.lineHeight },
}));
