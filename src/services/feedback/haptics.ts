import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function createHaptic(play: () => Promise<void>): () => void {
  return () => {
    if (Platform.OS === 'web') return;
    // A phone without a vibration motor rejects, and the action has visible feedback too.
    play().catch(() => undefined);
  };
}

export const haptics = {
  select: createHaptic(() => Haptics.selectionAsync()),
  press: createHaptic(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  startRecording: createHaptic(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  stopRecording: createHaptic(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  confirmSuccess: createHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warn: createHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  reportError: createHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
