import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { DirectionView } from '../../../components/DirectionView';
import { colors, radii, spacing } from '../../../constants/theme';
import { ROOM_CODE_LENGTH } from '../../../services/rooms/roomCode';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

// The user's usual keyboard may have no Latin letters.
const LATIN_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

/** Draws one box per character under a transparent input, which keeps paste and the system keyboard. */
export function CodeInput({ code, hasError, onChangeText, onSubmit }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, ROOM_CODE_LENGTH - 1) : null;

  return (
    // A code reads from left to right in every language.
    <DirectionView language="en" style={styles.boxes}>
      {Array.from({ length: ROOM_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.box, index === activeIndex && styles.activeBox, hasError && styles.errorBox]}
        >
          <AppText variant="title" language="en" align="center" maxFontSizeMultiplier={1.3}>
            {code[index]}
          </AppText>
        </View>
      ))}
      <AppTextInput
        accessibilityLabel={t('rooms.join.code')}
        language="en"
        value={code}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        keyboardType={LATIN_KEYBOARD_TYPE}
        returnKeyType="go"
        selectionColor={colors.transparent}
        style={styles.input}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.backgroundDeep,
  },
  activeBox: { borderColor: colors.primaryBright },
  errorBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { position: 'absolute', inset: 0, color: colors.transparent, opacity: 0.02 },
});
