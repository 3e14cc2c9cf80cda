import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from './appContext';

/** Returns a function that runs a local write, and shows "Could not save" with Retry when it rejects. */
export function useSave(): (write: () => Promise<void>) => void {
  const { t } = useTranslation();
  const { toast } = useStores();
  return useCallback(
    function runWrite(write) {
      write().catch((error: unknown) => {
        console.warn('Saving failed', error);
        toast.getState().showToast({
          message: t('common.couldNotSave'),
          action: { label: t('common.retry'), onPress: () => runWrite(write) },
        });
      });
    },
    [t, toast],
  );
}
