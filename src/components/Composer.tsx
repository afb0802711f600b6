import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputKeyPressEvent,
  type ViewStyle,
} from 'react-native';

import type { LanguageCode } from '../constants/languages';
import { radii, sizes, spacing } from '../constants/theme';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Also the accessible name. */
  placeholder: string;
  leading?: ReactNode;
  maxLength?: number;
  /** Defaults to whether `value` has any text. */
  canSend?: boolean;
  language?: LanguageCode;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

const isWeb = Platform.OS === 'web';

export function Composer({
  value,
  onSend,
  placeholder,
  leading,
  canSend = value.trim() !== '',
  inputRef,
  style,
  ...inputProps
}: ComposerProps) {
  const { t } = useTranslation();
  const [contentHeight, setContentHeight] = useState<number>();

  /** In a browser Enter sends, unless Shift is held or an input method is composing a syllable. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  // A phone's input grows with its text; a browser's textarea needs an explicit height.
  const height = value === '' ? undefined : contentHeight;

  return (
    <View style={[styles.composer, style]}>
      {leading}
      <FieldFrame style={styles.frame}>
        <AppTextInput
          {...inputProps}
          {...(isWeb && {
            rows: 1,
            onKeyPress: sendOnEnter,
            onContentSizeChange: (event) => setContentHeight(event.nativeEvent.contentSize.height),
          })}
          ref={inputRef}
          multiline
          accessibilityLabel={placeholder}
          placeholder={placeholder}
          value={value}
          style={[styles.input, { height }]}
        />
      </FieldFrame>
      <IconButton
        icon="arrow-up"
        variant="primary"
        accessibilityLabel={t('common.send')}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: { flex: 1, borderRadius: radii.xl },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
