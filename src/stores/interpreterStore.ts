import { create } from 'zustand';

import { getErrorCode } from '../api/ApiError';
import { translateText } from '../api/generated';
import { preloadVoiceDetector } from '../services/audio';
import {
  CaptureController,
  type CaptureState,
  type PauseReason,
} from '../services/interpreter/CaptureController';
import { Interpreter } from '../services/interpreter/Interpreter';
import { InterpreterConnection } from '../services/interpreter/InterpreterConnection';
import type { Side, Turn } from '../services/interpreter/turn';
import { createEmitter } from '../utils/createEmitter';
import { useConnectivityStore } from './connectivityStore';
import { setDraftTurns, useInterpreterDraftStore } from './interpreterDraftStore';
import { addRecentPair, getLanguagePair } from './interpreterPreferencesStore';
import { createPhoneVoiceClip, getPreferredVoice, loadSpeechClip } from './speechStore';
import { getUnsyncedTerms } from './syncStore';
import { registerUserStore } from './userStores';

export type BackTranslation = {
  /** The translation that was checked. A corrected turn no longer matches it. */
  checkedText: string;
  requester: Side;
} & ({ status: 'pending' } | { status: 'failed'; errorCode: string } | { status: 'done'; text: string });

interface InterpreterState {
  capture: CaptureState;
  isHandsFree: boolean;
  isEarphoneMode: boolean;
  /** The side whose last recording contained no speech. */
  noSpeechSide: Side | null;
  backTranslationsByTurnId: Record<string, BackTranslation | undefined>;
}

const INITIAL_STATE: InterpreterState = {
  capture: { status: 'off' },
  isHandsFree: false,
  isEarphoneMode: false,
  noSpeechSide: null,
  backTranslationsByTurnId: {},
};

/** The live state of the face-to-face screen. The turns are in `useInterpreterDraftStore`. */
export const useInterpreterStore = create(() => INITIAL_STATE);

/** Levels bypass the store, so that only the meter re-renders. */
export const microphoneLevels = createEmitter<number>();

let session: { interpreter: Interpreter; close(): void } | null = null;

const captureController = new CaptureController({
  onTurnEvent: (event, speaker) => session?.interpreter.handleTurnEvent(event, speaker),
  onStateChange: (capture) => useInterpreterStore.setState({ capture, noSpeechSide: null }),
  onLevel: microphoneLevels.emit,
});

registerUserStore({ reset: closeSession });

/** Connects and prepares the voice detector. Nothing is captured until someone starts it. */
export function openSession(): void {
  const connection = new InterpreterConnection();
  const interpreter = new Interpreter({
    connection,
    initialTurns: useInterpreterDraftStore.getState().turns,
    getSettings: () => ({
      languages: getLanguagePair(),
      isEarphoneMode: useInterpreterStore.getState().isEarphoneMode,
      unsyncedTerms: getUnsyncedTerms(),
    }),
    getVoice: getPreferredVoice,
    loadClip: loadSpeechClip,
    createPhoneVoiceClip,
    onTurnsChange: setDraftTurns,
    onNoSpeech: (noSpeechSide) => useInterpreterStore.setState({ noSpeechSide }),
  });
  // A socket can stay open without a network, which would hold its turns until their timeout.
  const unsubscribe = useConnectivityStore.subscribe(({ isOnline }) => {
    if (!isOnline) connection.disconnect();
  });
  session = {
    interpreter,
    close() {
      unsubscribe();
      interpreter.close();
      connection.close();
    },
  };
  connection.open();
  addRecentPair(getLanguagePair());
  void preloadVoiceDetector();
}

export function closeSession(): void {
  if (!session) return;
  session.close();
  session = null;
  void captureController.stopCapture();
  useInterpreterStore.setState(INITIAL_STATE);
}

/** Returns the open session's interpreter, for the actions on a turn. */
export function getInterpreter(): Interpreter | undefined {
  return session?.interpreter;
}

/** Translates typed text as a new turn, or as the correction of `turnId`. */
export function submitText(side: Side, text: string, turnId?: string): void {
  // Typing is the way around a microphone failure, so the turn replaces its explanation.
  useInterpreterStore.setState(({ capture }) => ({
    capture: capture.status === 'failed' ? { status: 'off' } : capture,
    noSpeechSide: null,
  }));
  if (turnId === undefined) {
    session?.interpreter.addTypedTurn(side, text);
  } else {
    session?.interpreter.correctTurn(turnId, side, text);
  }
}

export function startRecording(speaker: Side): void {
  void captureController.startRecording(speaker);
}

export function stopRecording(speaker: Side): void {
  void captureController.stopRecording(speaker);
}

export function toggleHandsFree(): void {
  const isHandsFree = !useInterpreterStore.getState().isHandsFree;
  useInterpreterStore.setState({ isHandsFree });
  void (isHandsFree ? captureController.startListening() : captureController.stopCapture());
}

export function resumeListening(): void {
  void captureController.startListening();
}

/** Commits the open turn and releases the microphone, if it is in use. */
export function pauseCapture(reason: PauseReason): void {
  const { capture, isHandsFree } = useInterpreterStore.getState();
  if (!['recording', 'listening', 'hearing'].includes(capture.status)) return;
  // Tap-to-talk has no paused state to resume from, so it only explains an interruption.
  void captureController.stopCapture(isHandsFree || reason !== 'manual' ? reason : undefined);
}

export function finishTurn(): void {
  captureController.finishTurn();
}

export function toggleEarphoneMode(): void {
  useInterpreterStore.setState((state) => ({ isEarphoneMode: !state.isEarphoneMode }));
}

function setBackTranslation(turnId: string, backTranslation: BackTranslation): void {
  useInterpreterStore.setState((state) => ({
    backTranslationsByTurnId: { ...state.backTranslationsByTurnId, [turnId]: backTranslation },
  }));
}

/** Translates the turn's translation back, without terms or context that could hide an error. */
export async function translateBack({ id, direction, translation }: Turn, requester: Side): Promise<void> {
  if (!direction) return;
  const check = { checkedText: translation, requester };
  setBackTranslation(id, { ...check, status: 'pending' });
  try {
    const { data } = await translateText({
      body: { text: translation, source: direction.target, targets: [direction.source], applyTerms: false },
    });
    setBackTranslation(id, {
      ...check,
      status: 'done',
      text: data.translations[direction.source] ?? '',
    });
  } catch (error) {
    setBackTranslation(id, { ...check, status: 'failed', errorCode: getErrorCode(error) });
  }
}
