import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ToastHost } from '@/components/ToastHost';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { AboutSection } from '@/sections/settings/AboutSection';
import { AccessPromptSheet } from '@/sections/settings/AccessPromptSheet';
import { AccountSection } from '@/sections/settings/AccountSection';
import { ColorLabelsRow } from '@/sections/settings/ColorLabelsRow';
import { DisplaySection } from '@/sections/settings/DisplaySection';
import { EditionSection } from '@/sections/settings/EditionSection';
import { ChecklistSection } from '@/sections/settings/sync/ChecklistSection';
import { spacing } from '@/theme/tokens';
import { Screen } from '@/ui/Screen';
import { ScreenTitle } from '@/ui/ScreenTitle';

export function SettingsScreen() {
  const { t } = useTranslation();
  useLiveUpdates();
  return (
    <Screen>
      <ScrollView>
        <ScreenTitle title={t('common.tabs.Settings')} />
        <View style={styles.content}>
          <EditionSection />
          <ChecklistSection />
          <ColorLabelsRow />
          <DisplaySection />
          <AccountSection />
          <AboutSection />
        </View>
      </ScrollView>
      <ToastHost />
      <AccessPromptSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
