import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ToastHost';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ColorLabelsForm } from '@/sections/colorLabels/ColorLabelsForm';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function ColorLabelsScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationBar
        onBack={goBack}
        title={
          <Text role="heading" variant="section">
            {t('checklist.colorLabels.title')}
          </Text>
        }
      />
      <ColorLabelsForm />
      <ToastHost bottomOffset={insets.bottom} />
    </Screen>
  );
}
