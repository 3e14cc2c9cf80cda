import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_RESULT_COUNT } from '@/domain/search';
import type { SearchHit } from '@/domain/searchMatch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SearchResult } from '@/services/searchService';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { GroupHeader } from '@/ui/GroupHeader';
import { ResultRow } from './ResultRow';
import { useRecentSearchActions } from './useSearchSettings';

type ListItem =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'hit'; key: string; hit: SearchHit };

interface Props {
  result: SearchResult;
  onEndReached: () => void;
}

export const ResultList = memo(function ResultList({
  result,
  onEndReached,
}: Props) {
  const { t } = useTranslation();
  const { openCircle } = useAppNavigation();
  const { addQuery } = useRecentSearchActions();
  const { query, scopes, day } = result.request;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, scopes, day]);

  const openResult = useCallback(
    (circleId: number) => {
      Keyboard.dismiss();
      openCircle(circleId, result.circleIds);
      addQuery(query);
    },
    [addQuery, openCircle, query, result],
  );

  return (
    <FlashList
      ref={listRef}
      data={createListItems(t, result)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <GroupHeader
            title={item.title}
            detail={item.detail}
            isDetailEmphasized={result.isCapped}
          />
        ) : (
          <ResultRow
            hit={item.hit}
            terms={result.terms}
            scopes={scopes}
            onOpen={openResult}
          />
        )
      }
      ListFooterComponent={
        result.isCapped && result.hits.length === MAX_RESULT_COUNT ? (
          <View style={styles.footer}>
            <Banner icon="filter-variant" message={t('search.refineHint')} />
          </View>
        ) : null
      }
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});

function createListItems(t: TFunction, result: SearchResult): ListItem[] {
  const { hits, circleIds, spaceMatchCount, isBlockVariant, isCapped } = result;
  const textMatchCount = circleIds.length - spaceMatchCount;
  return hits.flatMap((hit, index) => {
    const row: ListItem = { type: 'hit', key: String(hit.circle.id), hit };
    if (index === spaceMatchCount) {
      const title = t(isCapped ? 'search.cappedCount' : 'catalog.circleCount', {
        count: textMatchCount,
      });
      const detail = isCapped ? t('search.refine') : undefined;
      return [{ type: 'header', key: 'text', title, detail }, row];
    }
    if (index === 0) {
      const title = isBlockVariant
        ? t('search.atBlockVariant', { code: hit.circle.blockCode })
        : t('search.atSpace');
      return [{ type: 'header', key: 'space', title }, row];
    }
    return [row];
  });
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
