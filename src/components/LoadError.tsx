import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/EmptyState';

/** The state of a screen whose local query failed. */
export function LoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.couldNotLoad')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
