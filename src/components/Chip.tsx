import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LanguageCode } from '../constants/languages';
import { colors, opacities, radii, sizes, spacing } from '../constants/theme';
import { haptics } from '../services/feedback/haptics';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress?: () => void;
  icon?: IconName;
  iconColor?: string;
  flag?: LanguageCode;
  /** The language of `label`. */
  language?: LanguageCode;
  /** Makes the chip a toggle, filled while true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = colors.textSecondary,
  flag,
  language,
  isSelected,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ChipProps) {
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {flag && <Flag language={flag} size={20} />}
      {icon && <Icon name={icon} size={16} color={isSelected ? colors.textOnColor : iconColor} />}
      <AppText
        variant="chip"
        language={language}
        color={isSelected ? colors.textOnColor : colors.textSecondary}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );

  if (!onPress) {
    return (
      <View style={[styles.chip, style]} testID={testID}>
        {pill}
      </View>
    );
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      isSelected={isSelected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.chip, styles.touchTarget, isDisabled && styles.disabled, style]}
      testID={testID}
    >
      {pill}
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls through the screen's gutters, or wraps onto more lines with `isWrapping`. */
export function ChipRow({ children, isWrapping = false, style }: ChipRowProps) {
  if (isWrapping) return <View style={[styles.wrappingRow, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', justifyContent: 'center', borderRadius: radii.full },
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
