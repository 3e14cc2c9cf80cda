import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Circle } from '@/domain/catalog';
import { isWebUrl } from '@/domain/text';
import { useServices, useStores } from '@/hooks/appContext';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function AboutSection({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const { browser } = useServices().adapters;
  const { toast } = useStores();
  const fields = (['publication', 'supplement'] as const).filter(
    name => circle[name] !== '',
  );
  const webUrl =
    circle.webUrl && isWebUrl(circle.webUrl) ? circle.webUrl : null;
  if (fields.length === 0 && webUrl === null) {
    return null;
  }

  function openWebsite(url: string) {
    browser.openUrl(url).catch((error: unknown) => {
      console.warn('Opening the website failed', error);
      toast.getState().showToast({ message: t('detail.couldNotOpenWebsite') });
    });
  }

  return (
    <Section title={t('detail.about')}>
      {fields.map(name => (
        <View key={name} style={styles.field}>
          <Text variant="caption" color="muted">
            {t(`detail.${name}`)}
          </Text>
          <Text selectable>{circle[name]}</Text>
        </View>
      ))}
      {webUrl !== null && (
        <Button
          label={t('detail.openWebsite')}
          icon="open-in-new"
          variant="outline"
          onPress={() => openWebsite(webUrl)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.xs },
});
