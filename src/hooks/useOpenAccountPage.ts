import { useTranslation } from 'react-i18next';
import { useServices, useStores } from './appContext';

export function useOpenAccountPage(): () => void {
  const { t, i18n } = useTranslation();
  const { session } = useServices();
  const { toast } = useStores();
  return () => {
    session.openAccountPage(i18n.language).catch((error: unknown) => {
      console.warn('Opening the account page failed', error);
      toast.getState().showToast({ message: t('signIn.couldNotOpenPage') });
    });
  };
}
