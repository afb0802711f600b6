import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { RoomResponse } from '../../../api/generated';
import { useProfileStore } from '../../../stores/profileStore';

/** Runs `startVideo` at once in a Plus room, and otherwise when the host returns having bought Plus. */
export function useVideoUpgrade(room: RoomResponse, startVideo: () => void) {
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const isAwaitingUpgrade = useRef(false);
  const hasPlus = room.hostPlan === 'plus';
  const hasBoughtPlus = useProfileStore((state) => state.profile?.plan === 'plus');
  const isFocused = useIsFocused();
  const startUpgradedVideo = useEffectEvent(startVideo);

  // The new plan arrives over the room's socket, which may be a moment after the paywall closes.
  // A purchase made later, for another reason, must not turn the camera on.
  useEffect(() => {
    if (!isFocused || !isAwaitingUpgrade.current) return;
    isAwaitingUpgrade.current = hasBoughtPlus && !hasPlus;
    if (hasPlus) startUpgradedVideo();
  }, [isFocused, hasBoughtPlus, hasPlus]);

  return {
    requestVideo: () => (hasPlus ? startVideo() : setIsPromptVisible(true)),
    upgradePromptProps: {
      feature: 'video' as const,
      isVisible: isPromptVisible,
      onClose: () => setIsPromptVisible(false),
      onUpgrade: () => {
        isAwaitingUpgrade.current = true;
      },
    },
  };
}
