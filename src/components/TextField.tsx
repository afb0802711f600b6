import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { announce } from '../services/feedback/announce';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends Omit<AppTextInputProps, 'accessibilityLabel' | 'style'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: AppTextInputProps['style'];
}

export function TextField({
  label,
  error,
  hint,
  hasCounter = false,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const { value, maxLength, multiline } = inputProps;
  const message = error || hint;

  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" color={colors.textSecondary}>
        {label}
      </AppText>
      <FieldFrame hasError={!!error} style={styles.frame}>
        <AppTextInput
          accessibilityLabel={label}
          accessibilityHint={message}
          aria-invalid={!!error}
          {...inputProps}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
        />
      </FieldFrame>
      {(!!message || hasCounter) && (
        <View style={styles.footer}>
          <AppText
            variant="secondary"
            color={error ? colors.danger : colors.textMuted}
            style={styles.message}
          >
            {message}
          </AppText>
          {hasCounter && <AppText variant="secondary">{`${value.length}/${maxLength}`}</AppText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { backgroundColor: colors.backgroundDeep },
  input: { flex: 1, minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multilineInput: { minHeight: 120, maxHeight: 260 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
