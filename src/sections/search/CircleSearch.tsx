import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { DayFilter } from '@/components/DayFilter';
import { ToastHost } from '@/components/ToastHost';
import { splitSearchTerms } from '@/domain/searchText';
import { spacing } from '@/theme/tokens';
import { ScopeChips } from './ScopeChips';
import { SearchInput } from './SearchInput';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useRecentSearchActions } from './useSearchSettings';

export function CircleSearch() {
  const [query, setQuery] = useState('');
  const [day, setDay] = useState<number | null>(null);
  const { addQuery } = useRecentSearchActions();
  return (
    <>
      <View style={styles.controls}>
        <SearchInput
          value={query}
          onChange={setQuery}
          onSubmit={() => addQuery(query)}
        />
        <ScopeChips />
        <DayFilter day={day} onChange={setDay} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.body}>
          {splitSearchTerms(query).length === 0 ? (
            <SearchStart onSelectQuery={setQuery} />
          ) : (
            <SearchResults query={query} day={day} onChangeDay={setDay} />
          )}
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
});
