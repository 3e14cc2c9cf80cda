import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorDot } from '@/components/ColorDot';
import { SaveErrorBanner } from '@/components/SaveErrorBanner';
import {
  COLOR_INDEXES,
  MAX_COLOR_LABEL_LENGTH,
  type ColorIndex,
} from '@/domain/checklist';
import type { Preferences } from '@/domain/preferences';
import { limitEdit } from '@/domain/text';
import { useStores } from '@/hooks/appContext';
import { sizes, spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

type ColorLabels = Preferences['colorLabels'];

const DOT_SIZE = 34;

/** Saves on every change, so the form needs no Save button. */
export function ColorLabelsForm() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { preferences } = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  const { control, getValues } = useForm<ColorLabels>({
    defaultValues: preferences.getState().values.colorLabels,
  });

  function saveLabels() {
    preferences
      .getState()
      .updatePreferences({ colorLabels: getValues() })
      .then(
        () => setHasFailed(false),
        (error: unknown) => {
          console.warn('Saving the color labels failed', error);
          setHasFailed(true);
        },
      );
  }

  return (
    <>
      {hasFailed && (
        <View style={styles.banner}>
          <SaveErrorBanner onRetry={saveLabels} />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View
          style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text color="muted">{t('checklist.colorLabels.hint')}</Text>
          {COLOR_INDEXES.map(colorIndex => (
            <LabelField
              key={colorIndex}
              colorIndex={colorIndex}
              control={control}
              onChange={saveLabels}
            />
          ))}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

interface LabelFieldProps {
  colorIndex: ColorIndex;
  control: Control<ColorLabels>;
  onChange: () => void;
}

function LabelField({ colorIndex, control, onChange }: LabelFieldProps) {
  const { t } = useTranslation();
  const name = String(colorIndex);
  const { field } = useController({ control, name, defaultValue: '' });
  const [wasCut, setWasCut] = useState(false);
  const defaultLabel = t('catalog.colorNumber', { colorIndex });

  function changeLabel(nextText: string) {
    const edit = limitEdit(field.value, nextText, MAX_COLOR_LABEL_LENGTH);
    setWasCut(edit.wasCut);
    field.onChange(edit.text);
    onChange();
  }

  return (
    <View style={styles.row}>
      <View style={styles.dot}>
        <ColorDot colorIndex={colorIndex} size={DOT_SIZE} />
      </View>
      <View style={styles.field}>
        <TextField
          label={defaultLabel}
          isLabelHidden
          placeholder={defaultLabel}
          returnKeyType="done"
          value={field.value}
          onChangeText={changeLabel}
          onBlur={() => setWasCut(false)}
          error={
            wasCut
              ? t('checklist.colorLabels.limit', {
                  limit: MAX_COLOR_LABEL_LENGTH,
                })
              : undefined
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  dot: { paddingTop: (sizes.button - DOT_SIZE) / 2 },
  field: { flex: 1 },
});
