import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CircleSummary } from '@/domain/catalog';
import { formatSpaceCode } from '@/i18n/catalogText';
import { spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import { CircleCut } from './CircleCut';

/** A circle's thumbnail, space code and name, for sheets. */
export function CircleHeading({ circle }: { circle: CircleSummary | null }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <CircleCut circle={circle} width={43} />
      <View style={styles.texts}>
        {circle && <Text variant="code">{formatSpaceCode(t, circle)}</Text>}
        <Text variant="section" numberOfLines={2}>
          {circle?.name ?? t('catalog.unknownCircle')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
