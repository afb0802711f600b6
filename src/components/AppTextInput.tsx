import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { LANGUAGES, type LanguageCode } from '../constants/languages';
import { colors, type TextVariant } from '../constants/theme';
import { useSurroundingLanguage } from '../hooks/useSurroundingLanguage';
import { useTextStyle } from '../hooks/useTextStyle';
import { getDirectionProps } from '../utils/textDirection';

export interface AppTextInputProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  language?: LanguageCode;
  ref?: Ref<TextInput>;
}

/** An unframed input. Its parent draws the frame and the focus indicator. */
export function AppTextInput({
  variant = 'body',
  language: requestedLanguage,
  style,
  ...inputProps
}: AppTextInputProps) {
  const surroundingLanguage = useSurroundingLanguage();
  const language = requestedLanguage ?? surroundingLanguage;
  const { lineHeight, ...fontStyle } = useTextStyle(variant, language);

  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      {...getDirectionProps(language)}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        // iOS draws single-line text off-center when `lineHeight` is set.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        { textAlign: LANGUAGES[language].isRightToLeft ? 'right' : 'left' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.textPrimary, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
