import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { useAudioRoute } from '../../../hooks/useAudioRoute';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import { getSpeechOutput, isRecognitionWeak, useCapabilitiesStore } from '../../../stores/capabilitiesStore';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { SESSION_WARNING_MS, startListening, useSimultaneousStore } from '../../../stores/simultaneousStore';
import { useCaptionLanguages } from '../hooks/useCaptionLanguages';

function CaptureNotice() {
  const { t } = useTranslation();
  const { permission } = useMicrophonePermission();
  const status = useSimultaneousStore((state) => state.status);
  const error = useSimultaneousStore((state) => state.captureError);
  const isOnline = useConnectivityStore((state) => state.isOnline);

  if (!isOnline) {
    const message = t(status === 'listening' ? 'simultaneous.offlineListening' : 'common.noConnection');
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
  }
  if (status === 'interrupted') {
    const action = { label: t('common.resume'), onPress: () => void startListening() };
    return <Banner tone="warning" message={t('simultaneous.interrupted')} action={action} />;
  }
  if (error === 'permission_denied' && permission === 'denied') {
    return <PermissionDenied permission="microphone" isCompact onRetry={() => void startListening()} />;
  }
  if (error === 'microphone_unavailable') {
    return <Banner tone="error" message={t('simultaneous.microphoneUnavailable')} />;
  }
  if (error === 'tab_audio_unavailable') {
    return <Banner tone="error" message={t('simultaneous.tabAudioUnavailable')} />;
  }
  return null;
}

function VoiceNotice() {
  const { t } = useTranslation();
  const { target } = useCaptionLanguages();
  const { earphones } = useAudioRoute();
  const isVoiceOn = useSimultaneousStore((state) => state.isVoiceOn);
  const usesMicrophone = useSimultaneousStore((state) => state.audioSource === 'microphone');
  const isTextOnly = useCapabilitiesStore((state) => getSpeechOutput(state, target) === 'textOnly');

  if (!isVoiceOn) return null;
  if (isTextOnly) return <Banner icon="volume-mute-outline" message={t('simultaneous.noVoice')} />;
  if (earphones === 'connected' || !usesMicrophone) return null;
  return <Banner icon="headset-outline" message={t('simultaneous.needsEarphones')} />;
}

export function SessionNotices({ onOpenNote }: { onOpenNote: (conversationId: string) => void }) {
  const { t } = useTranslation();
  const { source } = useCaptionLanguages();
  const isWeak = useCapabilitiesStore((state) => isRecognitionWeak(state, source));
  const hasCaptions = useSimultaneousStore((state) => state.captions.length > 0);
  const isNearLimit = useSimultaneousStore((state) => state.elapsedMs >= SESSION_WARNING_MS);
  const limitNoteId = useSimultaneousStore((state) => state.limitNoteId);

  return (
    <>
      <CaptureNotice />
      <VoiceNotice />
      {isWeak && !hasCaptions && <Banner tone="warning" message={t('simultaneous.weakRecognition')} />}
      {isNearLimit && <Banner tone="warning" icon="time-outline" message={t('simultaneous.limitWarning')} />}
      {limitNoteId !== null && (
        <Banner
          tone="success"
          message={t('simultaneous.limitReached')}
          action={{ label: t('simultaneous.openNote'), onPress: () => onOpenNote(limitNoteId) }}
        />
      )}
    </>
  );
}
