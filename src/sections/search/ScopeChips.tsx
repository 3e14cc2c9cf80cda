import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toggleValue } from '@/domain/collections';
import { SEARCH_SCOPES } from '@/domain/search';
import { spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { useSearchScopes } from './useSearchSettings';

export function ScopeChips() {
  const { t } = useTranslation();
  const { availableScopes, scopes, setScopes } = useSearchScopes();
  return (
    <View role="group" aria-label={t('search.scopes')} style={styles.chips}>
      {SEARCH_SCOPES.map(scope => (
        <Chip
          key={scope}
          role="checkbox"
          label={t(`search.fields.${scope}`)}
          icon={scopes.includes(scope) ? 'check' : undefined}
          isSelected={scopes.includes(scope)}
          isDisabled={!availableScopes.includes(scope)}
          onPress={() => setScopes(toggleValue(scopes, scope))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
