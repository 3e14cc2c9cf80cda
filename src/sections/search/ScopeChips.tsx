import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { toggleValue } from '@/domain/collections';
import { SEARCH_SCOPES } from '@/domain/search';
import { spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { useSearchScopes } from './useSearchSettings';

// The rows are fixed: a chip changes width when it toggles, and wrapping would move the others.
const TWO_ROWS = [SEARCH_SCOPES.slice(0, 3), SEARCH_SCOPES.slice(3)];
// On a short screen, a second row would leave no room for results above the keyboard.
const MIN_HEIGHT_FOR_TWO_ROWS = 700;

export function ScopeChips() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { availableScopes, scopes, setScopes } = useSearchScopes();
  const isCompact = height < MIN_HEIGHT_FOR_TWO_ROWS;
  const rows = isCompact ? [SEARCH_SCOPES] : TWO_ROWS;
  return (
    <ScrollView
      role="group"
      aria-label={t('search.scopes')}
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View style={styles.rows}>
        {rows.map(row => (
          <View key={row[0]} style={styles.row}>
            {row.map(scope => (
              <Chip
                key={scope}
                role="checkbox"
                label={t(`search.fields.${scope}`)}
                // Without icons, the fourth chip peeks in and shows that the row scrolls.
                icon={
                  !isCompact && scopes.includes(scope) ? 'check' : undefined
                }
                isSelected={scopes.includes(scope)}
                isDisabled={!availableScopes.includes(scope)}
                onPress={() => setScopes(toggleValue(scopes, scope))}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  // The vertical padding keeps the chips' hitSlop inside the scroll view.
  rows: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
});
