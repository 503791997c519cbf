import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '@/domain/text';
import { useFormatter } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILY, MAX_FONT_SCALE } from '@/theme/typography';

import { Field, useInputStyles } from './Field';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'maxLength'> {
  label: string;
  value: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, because cutting it would lose part of a paste. */
  characterLimit?: number;
  /** Lets the enclosing `Sheet` move above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  errorMessage,
  characterLimit,
  isInSheet,
  style,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} errorMessage={errorMessage}>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.input,
          isFocused && inputStyles.focused,
          errorMessage !== undefined && inputStyles.invalid,
          styles.text,
          props.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...props}
      />
      {characterLimit !== undefined && (
        <CharacterCounter text={props.value} limit={characterLimit} />
      )}
    </Field>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const length = countCharacters(text);
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textSecondary'} align="right">
      {t('common.characterCount', { length: formatNumber(length), limit: formatNumber(limit) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY.regular, fontSize: 16 },
  multiline: { minHeight: 104, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
