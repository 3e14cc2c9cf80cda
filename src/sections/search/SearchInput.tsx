import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputInstance } from 'react-native';
import { MAX_QUERY_LENGTH } from '@/domain/search';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, radius, sizes, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';

const ICON_SIZE = 22;

interface Props {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function SearchInput({ value, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearInput() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <View style={styles.icon}>
        <Icon name="magnify" size={ICON_SIZE} />
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="muted"
          label={t('search.clear')}
          onPress={clearInput}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  focused: { borderColor: colors.accent },
  // The icon overlays the input, so that a tap on it focuses the input.
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingLeft: spacing.md + ICON_SIZE + spacing.sm,
    paddingVertical: spacing.xs,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
