import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_HEIGHT } from '@/components/CircleRow';
import { useAppStore } from '@/hooks/appContext';
import type { ListItem } from '@/stores/checklistView/store';
import { ChecklistRow } from './ChecklistRow';
import { HallHeader } from './HallHeader';

// Keeping the first visible row in place would hide a row that Undo restores above it.
const SCROLL_ANCHORING = { disabled: true };

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  return typeof item === 'string' ? (
    <HallHeader groupKey={item} />
  ) : (
    <ChecklistRow circleId={item} />
  );
}

const getItemType = (item: ListItem) => typeof item;

interface Props {
  header: ReactElement | null;
  footer: ReactElement | null;
}

export function ChecklistList({ header, footer }: Props) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const listItems = useAppStore('checklistView', view => view.listItems);
  const filter = useAppStore('checklistView', view => view.filter);
  const headerIndexes = useMemo(
    () =>
      listItems.flatMap((item, index) =>
        typeof item === 'string' ? [index] : [],
      ),
    [listItems],
  );
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={listItems}
      renderItem={renderItem}
      keyExtractor={String}
      getItemType={getItemType}
      stickyHeaderIndices={headerIndexes}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={footer ? undefined : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the toast.
  content: { paddingBottom: ROW_HEIGHT },
});
