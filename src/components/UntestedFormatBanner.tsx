import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TESTED_FORMAT_VERSION } from '@/domain/editions';
import { useAppStore } from '@/hooks/appContext';
import { Banner } from '@/ui/Banner';

/** Shows only while an archive of the open edition has another format version than the tested one. */
export function UntestedFormatBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const editionId = useAppStore('catalog', state => state.catalog?.editionId);
  const isUntested = useAppStore('editions', state =>
    state.installations.some(
      ({ edition, formatVersion }) =>
        edition.id === editionId && formatVersion !== TESTED_FORMAT_VERSION,
    ),
  );
  return (
    isUntested && (
      <View style={style}>
        <Banner icon="alert-outline" message={t('settings.untestedFormat')} />
      </View>
    )
  );
}
