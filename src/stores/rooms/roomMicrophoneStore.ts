import { create } from 'zustand';

import { i18n } from '../../i18n/i18n';
import {
  getCaptureErrorCode,
  listenForTurns,
  recordTurn,
  transcribeSamples,
  type CaptureErrorCode,
  type CaptureOptions,
  type TurnEvent,
} from '../../services/audio';
import { isCaptionFinal, type Caption } from '../../services/captions/caption';
import { CaptionPipeline } from '../../services/captions/CaptionPipeline';
import { listenForCaptions } from '../../services/captions/listenForCaptions';
import { showToast } from '../../services/feedback/toasts';
import { createEmitter } from '../../utils/createEmitter';
import { getRoomSession, subscribeToRoomMessages, type RoomSession } from './roomSession';
import { selectIsWritable, selectOwnLanguage, useRoomStore } from './roomStore';

export type MicrophoneMode = 'pushToTalk' | 'openMic' | 'lecture';

interface RoomMicrophoneState {
  /** Null while the microphone is off. */
  mode: MicrophoneMode | null;
  /** The permission prompt or the detector's download is still in progress. */
  isStarting: boolean;
  errorCode: CaptureErrorCode | null;
  /** The lecture sentence that is still being spoken. */
  partialSentence: string;
  /** Indices of the lecture segments whose transcription failed. */
  failedSegmentIndices: number[];
}

type StopCapture = () => Promise<void>;

const initialState: RoomMicrophoneState = {
  mode: null,
  isStarting: false,
  errorCode: null,
  partialSentence: '',
  failedSegmentIndices: [],
};

export const useRoomMicrophoneStore = create(() => initialState);

const levels = createEmitter<number>();
export const subscribeToMicrophoneLevel = levels.subscribe;

/** Emits once a capture has closed its device or failed to open it, which is after `mode` becomes null. */
const releases = createEmitter();
export const subscribeToMicrophoneRelease = releases.subscribe;

/** Resolves to null if the capture failed to start. */
let activeCapture: Promise<StopCapture | null> | null = null;
let lecturePipeline: CaptionPipeline | null = null;

const getOwnLanguage = () => selectOwnLanguage(useRoomStore.getState());

function createTurnHandler({ connection, outbox }: RoomSession, isAccepted: (transcript: string) => boolean) {
  return (event: TurnEvent) => {
    if (event.type === 'start') {
      connection.send({ type: 'speechStart' });
    } else if (event.type === 'commit' || event.type === 'cancel') {
      connection.send({ type: 'speechEnd' });
    }
    if (event.type === 'commit' && event.samples.length > 0) {
      outbox.addRecording({ samples: event.samples, isAccepted }, getOwnLanguage());
    }
  };
}

async function startPushToTalk(session: RoomSession, options: CaptureOptions): Promise<StopCapture> {
  // A deliberate repetition is a read-back, so the echo filter does not apply.
  const onEvent = createTurnHandler(session, (transcript) => {
    if (transcript === '') {
      showToast({ message: i18n.t('rooms.talk.noSpeech') });
    }
    return true;
  });
  return (await recordTurn({ ...options, onEvent })).finish;
}

async function startOpenMic(session: RoomSession, options: CaptureOptions): Promise<StopCapture> {
  const onEvent = createTurnHandler(session, (transcript) => !session.echoFilter.isEcho(transcript));
  return (await listenForTurns({ ...options, onEvent, onIdle: options.onInterruption })).stop;
}

function handleCaption(session: RoomSession, caption: Caption): void {
  if (session !== getRoomSession()) {
    return;
  }
  if (isCaptionFinal(caption)) {
    session.outbox.addText(caption.text, caption.sourceLang, caption.durationMs);
  }
  useRoomMicrophoneStore.setState(({ failedSegmentIndices }) => ({
    partialSentence: caption.isComplete ? '' : caption.text,
    failedSegmentIndices: [
      ...failedSegmentIndices.filter((index) => index !== caption.index),
      ...(caption.state === 'transcriptionFailed' ? [caption.index] : []),
    ],
  }));
}

async function startLecture(session: RoomSession, options: CaptureOptions): Promise<StopCapture> {
  const pipeline = (lecturePipeline ??= new CaptionPipeline({
    async transcribe(samples, language) {
      const { text } = await transcribeSamples(samples, { languages: [language], roomId: session.roomId });
      return session.echoFilter.isEcho(text) ? '' : text;
    },
    // The pipeline would translate a sentence each time it grows; the outbox does it once, when complete.
    translate: async () => ({}),
    onCaption: (caption) => handleCaption(session, caption),
  }));
  const backgroundNotice = {
    title: useRoomStore.getState().room?.title ?? '',
    text: i18n.t('rooms.lecture.live'),
    pauseLabel: i18n.t('common.pause'),
  };
  const capture = await listenForCaptions(pipeline, {
    ...options,
    backgroundNotice,
    getLanguage: getOwnLanguage,
  });
  session.connection.send({ type: 'speechStart' });
  return async () => {
    await capture.stop();
    pipeline.endSentence();
    session.connection.send({ type: 'speechEnd' });
  };
}

const CAPTURE_STARTERS = { pushToTalk: startPushToTalk, openMic: startOpenMic, lecture: startLecture };

/** Never rejects: a failure sets `errorCode`. */
export async function startMicrophone(mode: MicrophoneMode): Promise<void> {
  const session = getRoomSession();
  if (!session) {
    return;
  }
  const previousStop = stopMicrophone();
  useRoomMicrophoneStore.setState({ mode, isStarting: true, errorCode: null });

  function handleInterruption(): void {
    if (activeCapture === capture) {
      void stopMicrophone();
      showToast({ message: i18n.t('rooms.talk.turnedOff') });
    }
  }

  const capture: Promise<StopCapture | null> = previousStop
    .then(() => CAPTURE_STARTERS[mode](session, { onLevel: levels.emit, onInterruption: handleInterruption }))
    .catch((error) => {
      useRoomMicrophoneStore.setState({ mode: null, errorCode: getCaptureErrorCode(error) });
      releases.emit();
      return null;
    });
  activeCapture = capture;
  await capture;
  if (activeCapture === capture) {
    useRoomMicrophoneStore.setState({ isStarting: false });
  }
}

/** Sends what has been said so far. It may be called while the microphone is still starting. */
export async function stopMicrophone(): Promise<void> {
  const capture = activeCapture;
  activeCapture = null;
  useRoomMicrophoneStore.setState({ mode: null, isStarting: false });
  const stopCapture = await capture;
  if (stopCapture) {
    await stopCapture();
    releases.emit();
  }
}

export function dismissMicrophoneError(): void {
  useRoomMicrophoneStore.setState({ errorCode: null });
}

export function retryFailedSegments(): void {
  void lecturePipeline?.retryFailed();
}

subscribeToRoomMessages(({ type }) => {
  if (type === 'ready') {
    retryFailedSegments();
  }
});

useRoomStore.subscribe((state, previous) => {
  if (selectIsWritable(previous) && !selectIsWritable(state)) {
    void stopMicrophone();
    lecturePipeline = null;
    useRoomMicrophoneStore.setState(initialState);
  }
});
