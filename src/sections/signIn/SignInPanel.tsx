import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInButton } from '@/components/SignInButton';
import { spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';

export function SignInPanel() {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.introduction}>
        <Text role="heading" variant="brand">
          {t('signIn.appName')}
        </Text>
        <Text variant="lead">{t('signIn.tagline')}</Text>
      </View>
      <SignInButton size="large" />
      <Text variant="caption" color="muted">
        {t('signIn.notice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
});
