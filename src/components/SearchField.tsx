import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '../constants/theme';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, placeholder, style }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame style={[styles.frame, style]}>
      <Icon name="search" size={20} color={colors.textMuted} />
      <AppTextInput
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingStart: spacing.lg },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
