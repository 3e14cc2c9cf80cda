import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useRecentSearchActions } from './useSearchSettings';

interface Props {
  queries: string[];
  onSelect: (query: string) => void;
}

export function RecentSearches({ queries, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { removeQuery, clearQueries } = useRecentSearchActions();
  return (
    <View style={styles.section}>
      <Section
        title={t('search.recent')}
        accessory={
          <Button
            label={t('search.clearRecent')}
            variant="plain"
            size="small"
            onPress={clearQueries}
            style={styles.trailing}
          />
        }
      >
        <View>
          {queries.map(query => (
            <View key={query} style={styles.row}>
              <Touchable
                aria-label={query}
                onPress={() => onSelect(query)}
                style={styles.query}
              >
                <Icon name="history" size={20} color="muted" />
                <Text numberOfLines={1} style={styles.text}>
                  {query}
                </Text>
              </Touchable>
              <IconButton
                icon="close"
                iconSize={sizes.smallIcon}
                color="muted"
                label={t('search.removeRecent', { query })}
                onPress={() => removeQuery(query)}
                style={styles.trailing}
              />
            </View>
          ))}
        </View>
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  query: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  trailing: { marginRight: -spacing.md },
}));
