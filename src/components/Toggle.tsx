import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { LANGUAGES } from '../constants/languages';
import { colors, durations, opacities, radii, sizes } from '../constants/theme';
import { useSurroundingLanguage } from '../hooks/useSurroundingLanguage';
import { haptics } from '../services/feedback/haptics';
import { Touchable } from './Touchable';

interface ToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Replaces React Native's Switch, which follows the system's direction instead of the app's. */
export function Toggle({ value, onValueChange, accessibilityLabel, isDisabled = false }: ToggleProps) {
  const travel = LANGUAGES[useSurroundingLanguage()].isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: durations.fast }) }],
  }));

  function handlePress() {
    haptics.select();
    onValueChange(!value);
  }

  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: opacities.disabled },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
  activeThumb: { backgroundColor: colors.white },
});
