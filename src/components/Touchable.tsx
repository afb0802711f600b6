import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Undefined only when the text inside is the accessible name. */
  accessibilityLabel: string | undefined;
  /** Marks a toggle button as on or off. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed feedback. */
export function Touchable({ isSelected, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      accessibilityRole="button"
      // Phones read `accessibilityState` and browsers read `aria-pressed`.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
