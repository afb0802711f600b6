import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import type { CallKind } from '../../../services/calls/types';
import { useHasFeature } from '../../../stores/capabilitiesStore';
import { stopMicrophone } from '../../../stores/rooms/roomMicrophoneStore';
import { useVideoUpgrade } from '../hooks/useVideoUpgrade';
import { UpgradePrompt } from './UpgradePrompt';

/** Starts a call, or joins the one in progress. */
export function CallButtons({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const { enterCall, denialSheet } = useCallEntry(room);
  const { requestVideo, upgradePromptProps } = useVideoUpgrade(room, () => enterCall('video'));
  const hasCalls = useHasFeature('calls');
  if (!hasCalls) return null;
  return (
    <>
      <IconButton icon="call" accessibilityLabel={t('calls.voiceCall')} onPress={() => enterCall('voice')} />
      <IconButton icon="videocam" accessibilityLabel={t('calls.videoMeeting')} onPress={requestVideo} />
      <UpgradePrompt {...upgradePromptProps} />
      {denialSheet}
    </>
  );
}

/** Joining never turns the camera on: a member of a video meeting does that on the call screen. */
export function CallBanner({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const { enterCall, denialSheet } = useCallEntry(room);
  if (room.callState === 'none') return null;
  return (
    <>
      <Banner
        tone="success"
        icon={room.callState === 'video' ? 'videocam' : 'call'}
        message={t('calls.inProgress')}
        action={{ label: t('rooms.join.confirm'), onPress: () => enterCall('voice') }}
        style={styles.banner}
      />
      {denialSheet}
    </>
  );
}

function useCallEntry(room: RoomResponse) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestPermission } = useMicrophonePermission();
  const [deniedKind, setDeniedKind] = useState<CallKind | null>(null);

  async function enterCall(kind: CallKind): Promise<void> {
    await stopMicrophone();
    const isGranted = await requestPermission();
    setDeniedKind(isGranted ? null : kind);
    if (isGranted) navigation.navigate('Call', { roomId: room.id, kind });
  }

  const denialSheet = (
    <Sheet isVisible={deniedKind !== null} title={t('calls.voiceCall')} onClose={() => setDeniedKind(null)}>
      <PermissionDenied permission="microphone" onRetry={() => void enterCall(deniedKind ?? 'voice')} />
    </Sheet>
  );
  return { enterCall: (kind: CallKind) => void enterCall(kind), denialSheet };
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
});
