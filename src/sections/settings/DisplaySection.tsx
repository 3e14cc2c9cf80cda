import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { settingsSchema } from '@/domain/preferences';
import { useAppStore } from '@/hooks/appContext';
import { useSave } from '@/hooks/useSave';
import { spacing } from '@/theme/tokens';
import { Card, Divider } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

const LANGUAGES = settingsSchema.shape.language.unwrap().options;
const APPEARANCES = settingsSchema.shape.appearance.unwrap().options;

export function DisplaySection() {
  const { t } = useTranslation();
  const save = useSave();
  const values = useAppStore('settings', state => state.values);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  return (
    <Section title={t('settings.display')}>
      <Card>
        <View style={styles.field}>
          <Text variant="bodyStrong">{t('settings.language')}</Text>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={values.language}
            onChange={language => save(() => updateSettings({ language }))}
          />
        </View>
        <Divider />
        <View style={styles.field}>
          <Text variant="bodyStrong">{t('settings.appearance')}</Text>
          <SegmentedControl
            label={t('settings.appearance')}
            options={APPEARANCES.map(value => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={values.appearance}
            onChange={appearance => save(() => updateSettings({ appearance }))}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 14 },
});
