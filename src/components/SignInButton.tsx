import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/appContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

/** The sign-in button, under the message of the last failed attempt. */
export function SignInButton({ size }: { size: 'medium' | 'large' }) {
  const { t, i18n } = useTranslation();
  const signIn = useAppStore('session', state => state.signIn);
  const isSigningIn = useAppStore('session', state => state.isSigningIn);
  const failure = useAppStore('session', state => state.signInFailure);
  const isRefused = failure === 'unauthorized' || failure === 'notFound';
  return (
    <>
      {failure && (
        <Banner
          isError
          icon={failure === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
          message={isRefused ? t('signIn.failed') : t(`failures.${failure}`)}
        />
      )}
      <Button
        label={t('signIn.button')}
        size={size}
        isBusy={isSigningIn}
        onPress={() => void signIn(i18n.language)}
      />
    </>
  );
}
