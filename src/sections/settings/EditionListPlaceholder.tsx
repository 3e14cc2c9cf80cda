import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '@/hooks/appContext';
import { radius, spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';

/** Replaces the edition and its downloads while the edition list is empty. */
export function EditionListPlaceholder() {
  const { t } = useTranslation();
  const status = useAppStore('editions', state => state.listStatus);
  const refreshEditions = useAppStore(
    'editions',
    state => state.refreshEditions,
  );

  if (status === 'loading') {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock style={styles.edition} />
        <SkeletonBlock style={styles.heading} />
        <SkeletonBlock style={styles.downloads} />
      </Skeleton>
    );
  }
  const action = {
    label: t('common.retry'),
    onPress: () => void refreshEditions({ isUserAction: true }),
  };
  return (
    <Card style={styles.card}>
      {status === 'ready' ? (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('settings.noEditions')}
          action={action}
        />
      ) : (
        <EmptyState
          icon={status === 'offline' ? 'wifi-off' : 'cloud-alert-outline'}
          title={t('settings.editionsUnavailable')}
          message={t(
            `failures.${status === 'notFound' ? 'serverError' : status}`,
          )}
          action={action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  edition: { height: 85, borderRadius: radius.card },
  heading: { width: 110, height: 23, marginTop: spacing.md },
  downloads: { height: 190, borderRadius: radius.card },
  card: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
