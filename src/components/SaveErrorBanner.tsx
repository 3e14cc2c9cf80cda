import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/Banner';

/** "Could not save" beside a form that still holds the edit. */
export function SaveErrorBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      isError
      icon="alert-circle-outline"
      message={t('common.couldNotSave')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
