import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '@/theme/theme';
import {
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '@/theme/tokens';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers, for a field under its own heading. */
  isLabelHidden?: boolean;
  /** Makes the enclosing Sheet rise with the keyboard. */
  isInSheet?: boolean;
  error?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden = false,
  isInSheet = false,
  error,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  useVoiceOverAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      <Input
        {...inputProps}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 70,
    borderColor: colors.border,
    borderRadius: radius.card,
    verticalAlign: 'top',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
