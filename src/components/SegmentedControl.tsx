import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import { useIsCrampedLayout } from '../hooks/useIsCrampedLayout';
import { haptics } from '../services/feedback/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** The fill of the checked segment. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  color = colors.primary,
  style,
}: SegmentedControlProps<Value>) {
  const isRow = !useIsCrampedLayout();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, isRow && styles.row, style]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.label}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isChecked}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={[styles.segment, isRow && styles.rowSegment, isChecked && { backgroundColor: color }]}
          >
            <AppText
              variant="label"
              align="center"
              color={isChecked ? colors.textOnColor : colors.textSecondary}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.md, backgroundColor: colors.fill },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  rowSegment: { flex: 1 },
});
