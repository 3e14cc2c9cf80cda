import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { compareEntries } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import type { ConflictPrompt } from '@/stores/sync/types';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { ConflictRow, type CircleConflict } from './ConflictRow';

/** Waits for Settings to have focus, so it never interrupts another tab. */
export function ConflictSheet({ prompt }: { prompt: ConflictPrompt | null }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const count = prompt?.conflicts.length ?? 0;
  const title = t('sync.conflicts.title', { count });
  return (
    <Sheet
      isOpen={isFocused && prompt !== null}
      onClose={() => prompt?.submitChoice(null)}
      title={title}
      hasScrollableChild
      footer={
        prompt && (
          <ChoiceButtons prompt={prompt} onHeightChange={setFooterHeight} />
        )
      }
    >
      {prompt && (
        <ConflictList
          title={title}
          prompt={prompt}
          footerHeight={footerHeight}
        />
      )}
    </Sheet>
  );
}

interface ConflictListProps {
  title: string;
  prompt: ConflictPrompt;
  footerHeight: number;
}

function ConflictList({ title, prompt, footerHeight }: ConflictListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction, conflicts } = prompt;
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
      windowSize={5}
      contentContainerStyle={styles.list}
      ListFooterComponent={<View style={{ height: footerHeight }} />}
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

interface ChoiceButtonsProps {
  prompt: ConflictPrompt;
  onHeightChange: (height: number) => void;
}

function ChoiceButtons({ prompt, onHeightChange }: ChoiceButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={styles.footer}
    >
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
        style={{ marginBottom: insets.bottom }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.sheet,
  },
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
}));
