import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { useAudioRoute } from '../../../hooks/useAudioRoute';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import {
  dismissMicrophoneError,
  retryFailedSegments,
  useRoomMicrophoneStore,
} from '../../../stores/rooms/roomMicrophoneStore';
import { useRoomPreferencesStore } from '../../../stores/rooms/roomPreferencesStore';
import { confirmEarphones, hasEarphones, useRoomSpeechStore } from '../../../stores/rooms/roomSpeechStore';

/** Explains why the microphone or speech output is not working. At most one notice shows. */
export function MicrophoneNotices() {
  const { t } = useTranslation();
  const { mode, errorCode, failedSegmentIndices } = useRoomMicrophoneStore();
  const { permission, requestPermission } = useMicrophonePermission();
  const route = useAudioRoute();
  const hasConfirmedEarphones = useRoomSpeechStore((state) => state.hasConfirmedEarphones);
  const isSpeechEnabled = useRoomPreferencesStore((state) => state.isSpeechEnabled);

  if (errorCode === 'permission_denied') {
    return permission === 'granted' ? null : (
      <PermissionDenied permission="microphone" isCompact onRetry={requestPermission} />
    );
  }
  if (errorCode) {
    const isDetectorError = errorCode === 'detector_unavailable';
    const message = t(isDetectorError ? 'rooms.talk.openMicUnavailable' : 'rooms.talk.unavailable');
    return <Banner tone="error" message={message} onDismiss={dismissMicrophoneError} />;
  }
  if (failedSegmentIndices.length > 0) {
    const action = { label: t('common.retry'), onPress: retryFailedSegments };
    return <Banner tone="error" message={t('rooms.lecture.segmentFailed')} action={action} />;
  }
  if (mode === 'openMic' && isSpeechEnabled && !hasEarphones(route, hasConfirmedEarphones)) {
    const action = { label: t('rooms.talk.confirmEarphones'), onPress: confirmEarphones };
    return (
      <Banner
        icon="headset"
        message={t('rooms.talk.earphonesOnly')}
        action={route.earphones === 'unknown' ? action : undefined}
      />
    );
  }
  return null;
}
