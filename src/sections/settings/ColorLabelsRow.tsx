import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '@/components/ColorDot';
import { COLOR_INDEXES } from '@/domain/checklist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { SettingsRow } from './SettingsRow';

const PREVIEWED_COLOR_INDEXES = COLOR_INDEXES.slice(0, 5);

export function ColorLabelsRow() {
  const { t } = useTranslation();
  const { openColorLabels } = useAppNavigation();
  return (
    <Card>
      <SettingsRow
        label={t('checklist.colorLabels.title')}
        icon="chevron-right"
        onPress={openColorLabels}
      >
        <View style={styles.dots}>
          {PREVIEWED_COLOR_INDEXES.map(colorIndex => (
            <ColorDot key={colorIndex} colorIndex={colorIndex} size={20} />
          ))}
        </View>
      </SettingsRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.xs },
});
