import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import packageJson from '../../../package.json';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <View style={styles.about}>
      <Text variant="captionStrong" color="muted">
        {t('settings.version', { version: packageJson.version })}
      </Text>
      <Text variant="caption" color="muted">
        {t('common.disclaimer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { gap: spacing.xs },
});
