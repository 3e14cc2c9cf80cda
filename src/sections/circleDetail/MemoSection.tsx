import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveErrorBanner } from '@/components/SaveErrorBanner';
import { MAX_MEMO_LENGTH, type CircleReference } from '@/domain/checklist';
import { countCodePoints, limitEdit } from '@/domain/text';
import { useAppStore } from '@/hooks/appContext';
import { useEntry, useMemoDraft, useMemoText } from '@/hooks/useEntry';
import { spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

export function MemoSection({ reference }: { reference: CircleReference }) {
  const { t } = useTranslation();
  const scope = useAppStore('checklist', state => state.scope);
  const editMemo = useAppStore('memoDrafts', state => state.editMemo);
  const flushMemos = useAppStore('memoDrafts', state => state.flushMemos);
  const draft = useMemoDraft(reference.circleId);
  const memo = useMemoText(reference.circleId);
  const isInChecklist = Boolean(useEntry(reference.circleId)?.colorIndex);
  const [lastEdit, setLastEdit] = useState<{ wasCut: boolean }>();
  // A save stores exactly the text in the field, so it never rewrites the field during IME composition.
  const { control } = useForm({ values: { memo } });
  const { field } = useController({ control, name: 'memo' });

  useEffect(() => () => void flushMemos(), [flushMemos]);

  function changeMemo(nextText: string) {
    const edit = limitEdit(field.value, nextText, MAX_MEMO_LENGTH);
    setLastEdit(edit);
    field.onChange(edit.text);
    if (scope) {
      editMemo(scope, reference, edit.text);
    }
  }

  const isSaved = !draft && (memo !== '' || lastEdit !== undefined);
  const counter = `${countCodePoints(memo)} / ${MAX_MEMO_LENGTH}`;
  return (
    <Section
      title={t('detail.memo.title')}
      accessory={
        <View style={styles.status}>
          {isSaved && <Icon name="check" size={14} color="muted" />}
          <Text variant="caption" color="muted">
            {isSaved ? `${t('detail.memo.saved')} · ${counter}` : counter}
          </Text>
        </View>
      }
    >
      <TextField
        label={t('detail.memo.title')}
        isLabelHidden
        multiline
        scrollEnabled={false}
        placeholder={t('detail.memo.placeholder')}
        value={field.value}
        onChangeText={changeMemo}
        onBlur={() => void flushMemos()}
        error={
          lastEdit?.wasCut
            ? t('detail.memo.wasCut', { limit: MAX_MEMO_LENGTH })
            : undefined
        }
      />
      {draft?.hasFailed && (
        <SaveErrorBanner onRetry={() => void flushMemos()} />
      )}
      {!isInChecklist && memo !== '' && (
        <Text variant="caption" color="muted">
          {t('detail.memo.notExported')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
