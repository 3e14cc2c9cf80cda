import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ToastHost } from '@/components/ToastHost';
import { useAppStore } from '@/hooks/appContext';
import { ChecklistFooter } from '@/sections/checklist/ChecklistFooter';
import { ChecklistHeader } from '@/sections/checklist/ChecklistHeader';
import { ChecklistList } from '@/sections/checklist/ChecklistList';
import { ChecklistPlaceholder } from '@/sections/checklist/ChecklistPlaceholder';
import { Screen } from '@/ui/Screen';

// Below these window heights, in dp at a font scale of 1, the part scrolls with the rows to leave them room.
const MIN_HEIGHT_FOR_FIXED_HEADER = 700;
const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

export function ChecklistScreen() {
  const { height, fontScale } = useWindowDimensions();
  const hasRows = useAppStore(
    'checklistView',
    view => view.listItems.length > 0,
  );
  const isHeaderFixed =
    !hasRows || height >= MIN_HEIGHT_FOR_FIXED_HEADER * fontScale;
  const isFooterFixed = height >= MIN_HEIGHT_FOR_FIXED_FOOTER * fontScale;
  return (
    <Screen>
      {isHeaderFixed && <ChecklistHeader />}
      <View style={styles.body}>
        {hasRows ? (
          <ChecklistList
            // FlashList places its sticky header by the list header's height at mount.
            key={isHeaderFixed ? 'fixed' : fontScale}
            header={isHeaderFixed ? null : <ChecklistHeader />}
            footer={isFooterFixed ? null : <ChecklistFooter />}
          />
        ) : (
          <ChecklistPlaceholder />
        )}
        <ToastHost />
      </View>
      {isFooterFixed && <ChecklistFooter />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
