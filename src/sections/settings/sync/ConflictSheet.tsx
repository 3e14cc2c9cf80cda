import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compareEntries } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import type { ConflictPrompt } from '@/stores/sync/types';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { ConflictRow, type CircleConflict } from './ConflictRow';

/** Waits for Settings to have focus, so it never interrupts another tab. */
export function ConflictSheet({ prompt }: { prompt: ConflictPrompt | null }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const count = prompt?.conflicts.length ?? 0;
  const title = t('sync.conflicts.title', { count });
  return (
    <Sheet
      isOpen={isFocused && prompt !== null}
      onClose={() => prompt?.submitChoice(null)}
      title={title}
      hasScrollableChild
      footer={prompt && <ChoiceButtons prompt={prompt} />}
    >
      {prompt && <ConflictList title={title} prompt={prompt} />}
    </Sheet>
  );
}

function ConflictList({
  title,
  prompt: { direction, conflicts },
}: {
  title: string;
  prompt: ConflictPrompt;
}) {
  const { t } = useTranslation();
  const entries = useAppStore('checklist', state => state.entries);
  const rows = useMemo(
    () =>
      conflicts
        .map(conflict => ({
          ...conflict,
          circle: entries.get(conflict.circleId)?.circle ?? null,
        }))
        .sort(compareEntries),
    [conflicts, entries],
  );
  return (
    <BottomSheetFlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      enableFooterMarginAdjustment
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted">{t(`sync.conflicts.messages.${direction}`)}</Text>
        </View>
      }
    />
  );
}

const getRowKey = ({ circleId }: CircleConflict) => String(circleId);

const renderRow = ({ item }: { item: CircleConflict }) => (
  <ConflictRow conflict={item} />
);

function ChoiceButtons({ prompt }: { prompt: ConflictPrompt }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.choices}>
        {(['keepLocal', 'takeRemote'] as const).map(choice => (
          <Button
            key={choice}
            label={t(`sync.conflicts.${choice}`)}
            onPress={() => prompt.submitChoice(choice)}
            style={styles.choice}
          />
        ))}
      </View>
      <Button
        label={t('common.cancel')}
        variant="outline"
        onPress={() => prompt.submitChoice(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.lg },
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
});
