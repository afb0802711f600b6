import { useEffect, useRef, useState } from 'react';

import { getErrorCode } from '../../../api/ApiError';
import {
  type CaptureErrorCode,
  getCaptureErrorCode,
  playbackQueue,
  type Recording,
  startRecording,
} from '../../../services/audio';
import type { SpeechComparison } from '../../../services/dialects/compareSpeech';
import type { DialectPhrase } from '../../../services/dialects/dialects';
import { checkAttempt } from '../../../stores/dialectStore';
import { createEmitter } from '../../../utils/createEmitter';

export type PracticeState =
  | { status: 'idle' | 'recording' | 'checking' | 'noSpeech' }
  | { status: 'compared'; comparison: SpeechComparison }
  | { status: 'captureFailed'; errorCode: CaptureErrorCode }
  | { status: 'requestFailed'; errorCode: string; samples: Int16Array };

/** One phrase's practice round: record, transcribe, compare. Unmounting discards the round. */
export function usePractice(phrase: DialectPhrase) {
  const [state, setState] = useState<PracticeState>({ status: 'idle' });
  const [levels] = useState(() => createEmitter<number>());
  /** A promise, because the button can be released while the microphone is still opening. */
  const recordingRef = useRef<Promise<Recording> | null>(null);

  useEffect(
    () => () => {
      stopRecording(recordingRef.current);
      recordingRef.current = null;
      playbackQueue.stop(phrase.id);
    },
    [phrase.id],
  );

  async function submitAttempt(samples: Int16Array): Promise<void> {
    setState({ status: 'checking' });
    try {
      const comparison = await checkAttempt(phrase, samples);
      setState(comparison ? { status: 'compared', comparison } : { status: 'noSpeech' });
    } catch (error) {
      setState({ status: 'requestFailed', errorCode: getErrorCode(error), samples });
    }
  }

  async function startAttempt(): Promise<void> {
    playbackQueue.stop(phrase.id);
    const pendingRecording = startRecording({ onLevel: levels.emit });
    recordingRef.current = pendingRecording;
    try {
      const recording = await pendingRecording;
      setState({ status: 'recording' });
      const samples = await recording.samples;
      if (recordingRef.current === pendingRecording) await submitAttempt(samples);
    } catch (error) {
      setState({ status: 'captureFailed', errorCode: getCaptureErrorCode(error) });
    }
  }

  return {
    state,
    subscribeToLevel: levels.subscribe,
    startAttempt,
    finishAttempt: () => stopRecording(recordingRef.current),
    submitAttempt,
  };
}

function stopRecording(pendingRecording: Promise<Recording> | null): void {
  // `startAttempt` reports a recording that failed to start.
  pendingRecording?.then(
    (recording) => recording.stop(),
    () => undefined,
  );
}
