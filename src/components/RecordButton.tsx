import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, getGlow, radii, sizes, spacing } from '../constants/theme';
import { useLoopingProgress } from '../hooks/useLoopingProgress';
import { useRecordGesture, type RecordMode } from '../hooks/useRecordGesture';
import { Icon, type IconName } from './Icon';

interface RecordButtonProps {
  isRecording: boolean;
  onStart: () => void;
  onStop: () => void;
  accessibilityLabel: string;
  color?: string;
  size?: number;
  mode?: RecordMode;
  icon?: IconName;
  recordingIcon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** How far a gloved finger may slide off the button without ending a hold. */
const PRESS_RETENTION_OFFSET = 120;
const RIPPLE_PHASES = [0, 0.5];

export function RecordButton({
  isRecording,
  onStart,
  onStop,
  accessibilityLabel,
  color = colors.primaryBright,
  size = sizes.recordButton,
  mode = 'tapOrHold',
  icon = 'mic',
  recordingIcon = 'stop',
  isDisabled = false,
  style,
  testID,
}: RecordButtonProps) {
  const pressHandlers = useRecordGesture({ mode, isRecording, onStart, onStop });
  const fill = isDisabled ? styles.disabled : { backgroundColor: color, boxShadow: getGlow(color) };

  return (
    <View style={[{ width: size, height: size }, style]}>
      {isRecording && RIPPLE_PHASES.map((phase) => <Ripple key={phase} phase={phase} color={color} />)}
      <Pressable
        {...pressHandlers}
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        disabled={isDisabled}
        hitSlop={spacing.md}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={({ pressed }) => [styles.button, fill, pressed && styles.pressed]}
        testID={testID}
      >
        <Icon
          name={isRecording ? recordingIcon : icon}
          size={size * 0.43}
          color={isDisabled ? colors.textMuted : colors.textOnColor}
          style={styles.decoration}
        />
      </Pressable>
    </View>
  );
}

function Ripple({ phase, color }: { phase: number; color: string }) {
  const progress = useLoopingProgress();
  const expansion = useAnimatedStyle(() => {
    const age = (progress.get() + phase) % 1;
    return { opacity: 0.4 * (1 - age), transform: [{ scale: 1 + 0.55 * age }] };
  });
  return <Animated.View style={[styles.ripple, styles.decoration, { backgroundColor: color }, expansion]} />;
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  pressed: { transform: [{ scale: 0.95 }] },
  disabled: { backgroundColor: colors.fillStrong },
  ripple: { position: 'absolute', inset: 0, borderRadius: radii.full },
  decoration: { pointerEvents: 'none' },
});
