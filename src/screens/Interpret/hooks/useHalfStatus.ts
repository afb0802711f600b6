import { useActivePlayback } from '../../../hooks/useActivePlayback';
import type { CaptureState } from '../../../services/interpreter/CaptureController';
import type { Side } from '../../../services/interpreter/turn';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { useInterpreterDraftStore } from '../../../stores/interpreterDraftStore';
import { useInterpreterStore } from '../../../stores/interpreterStore';

const PAUSE_STATUSES = { manual: 'paused', interruption: 'interrupted', idle: 'idle' } as const;

function getCaptureStatus(capture: CaptureState, side: Side) {
  switch (capture.status) {
    case 'recording':
      return capture.speaker === side ? 'recording' : 'otherRecording';
    case 'paused':
      return PAUSE_STATUSES[capture.reason];
    case 'failed':
      // A denied permission has its own explanation in the turn list.
      if (capture.errorCode === 'permission_denied') return null;
      return capture.errorCode === 'detector_unavailable' ? 'handsFreeUnavailable' : 'microphoneUnavailable';
    case 'off':
      return null;
    default:
      return capture.status;
  }
}

/** Returns the highest-priority interpreter status for `side`, or null. */
export function useHalfStatus(side: Side) {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const capture = useInterpreterStore((state) => state.capture);
  const hasNoSpeech = useInterpreterStore((state) => state.noSpeechSide === side);
  const isTranslating = useInterpreterDraftStore((state) =>
    state.turns.some((turn) => turn.status === 'pending'),
  );
  const isSpeaking = useActivePlayback() !== null;

  if (!isOnline) return 'offline';
  if (capture.status !== 'recording' && capture.status !== 'hearing') {
    if (isSpeaking) return 'speaking';
    if (isTranslating) return 'translating';
    if (hasNoSpeech) return 'noSpeech';
  }
  return getCaptureStatus(capture, side);
}
