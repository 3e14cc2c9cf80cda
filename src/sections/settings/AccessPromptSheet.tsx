import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInButton } from '@/components/SignInButton';
import { useAppStore } from '@/hooks/appContext';
import { useOpenAccountPage } from '@/hooks/useOpenAccountPage';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

/** Answers a refused network action. It waits for Settings to have focus, so it never interrupts another tab. */
export function AccessPromptSheet() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const openAccountPage = useOpenAccountPage();
  const reason = useAppStore('session', state => state.accessPrompt?.reason);
  const dismiss = useAppStore('session', state => state.dismissAccessPrompt);
  const isLapsed = reason === 'membershipRequired';
  return (
    <Sheet
      isOpen={isFocused && reason !== undefined}
      onClose={dismiss}
      title={t(
        isLapsed ? 'failures.membershipRequired' : 'signIn.expiredTitle',
      )}
    >
      <Text color="muted">
        {t(isLapsed ? 'signIn.lapsedMessage' : 'signIn.expiredMessage')}
      </Text>
      <View style={styles.buttons}>
        {isLapsed ? (
          <Button
            label={t('signIn.openAccountPage')}
            onPress={() => {
              dismiss();
              openAccountPage();
            }}
          />
        ) : (
          <SignInButton size="medium" />
        )}
        <Button
          label={t('signIn.notNow')}
          variant="outline"
          onPress={dismiss}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
