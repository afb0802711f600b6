import { create } from 'zustand';

import { i18n } from '../i18n/i18n';
import {
  type Capture,
  type CaptureErrorCode,
  type CaptureSource,
  getCaptureErrorCode,
} from '../services/audio';
import { type Caption, isCaptionFinal } from '../services/captions/caption';
import { readDraft, removeDraft, writeDraft, writeDraftPage } from '../services/captions/captionDraft';
import { CaptionPipeline } from '../services/captions/CaptionPipeline';
import { transcribeSegment, translateCaption } from '../services/captions/captionRequests';
import { listenForCaptions } from '../services/captions/listenForCaptions';
import { createEmitter } from '../utils/createEmitter';
import { speakCaption, stopCaptionSpeech } from './captionSpeech';
import { subscribeToReconnection } from './connectivityStore';
import { saveConversation } from './notesStore';
import { getCaptionLanguages } from './simultaneousSettingsStore';
import { getUnsyncedTerms } from './syncStore';
import { getCurrentUserId, registerUserStore } from './userStores';

export const MAX_SESSION_MS = 4 * 60 * 60_000;
export const SESSION_WARNING_MS = MAX_SESSION_MS - 10 * 60_000;

interface SimultaneousState {
  status: 'stopped' | 'starting' | 'listening' | 'interrupted';
  captions: readonly Caption[];
  /** The recorded time, which excludes pauses. It changes once a second. */
  elapsedMs: number;
  audioSource: CaptureSource;
  isVoiceOn: boolean;
  captureError: CaptureErrorCode | null;
  /** The note that was saved when the session reached `MAX_SESSION_MS`. */
  limitNoteId: string | null;
}

const INITIAL_STATE: SimultaneousState = {
  status: 'stopped',
  captions: [],
  elapsedMs: 0,
  audioSource: 'microphone',
  isVoiceOn: false,
  captureError: null,
  limitNoteId: null,
};

export const useSimultaneousStore = create(() => INITIAL_STATE);
const { getState, setState } = useSimultaneousStore;

/** The meter level, outside the state so that it causes no render. */
export const captureLevels = createEmitter<number>();

let pipeline = createPipeline([]);
let capture: Promise<Capture> | null = null;

function createPipeline(initialCaptions: readonly Caption[]): CaptionPipeline {
  const newPipeline = new CaptionPipeline({
    initialCaptions,
    transcribe: transcribeSegment,
    translate: (caption, context) =>
      translateCaption(caption, context, {
        targets: [getCaptionLanguages().target],
        terms: getUnsyncedTerms(),
      }),
    onCaption(caption) {
      // A discarded session's requests may still answer.
      if (pipeline === newPipeline) storeCaption(caption);
    },
  });
  return newPipeline;
}

function storeCaption(caption: Caption): void {
  const captions = [...getState().captions];
  captions[caption.index] = caption;
  setState({ captions });

  const userId = getCurrentUserId();
  // The app shows a failed write, and the next change of the page repeats it.
  if (userId !== null) writeDraftPage(userId, captions, caption.index).catch(() => undefined);
  const { isVoiceOn, status } = getState();
  if (isVoiceOn && status === 'listening' && isCaptionFinal(caption)) speakCaption(caption);
}

function replaceSession(captions: readonly Caption[]): void {
  const last = captions.at(-1);
  pipeline = createPipeline(captions);
  setState({ captions, elapsedMs: last ? last.offsetMs + last.durationMs : 0 });
}

function updateElapsedTime(elapsedMs: number): void {
  if (elapsedMs - getState().elapsedMs < 1000) return;
  setState({ elapsedMs });
  if (elapsedMs >= MAX_SESSION_MS && getState().status === 'listening') {
    // A failed save is shown by the app, and leaves the draft for the user to save.
    saveAsNote().then(
      (limitNoteId) => setState({ limitNoteId }),
      () => undefined,
    );
  }
}

function handleInterruption(): void {
  capture = null;
  stopCaptionSpeech();
  const { elapsedMs } = getState();
  pipeline.pushGap({ sourceLang: getCaptionLanguages().source, startedAt: Date.now(), offsetMs: elapsedMs });
  setState({ status: 'interrupted' });
}

export async function startListening(): Promise<void> {
  if (capture) return;
  setState({ status: 'starting', captureError: null, limitNoteId: null });
  const newCapture = listenForCaptions(pipeline, {
    source: getState().audioSource,
    startOffsetMs: getState().elapsedMs,
    backgroundNotice: {
      title: i18n.t('simultaneous.title'),
      text: i18n.t('simultaneous.listening'),
      pauseLabel: i18n.t('common.pause'),
    },
    getLanguage: () => getCaptionLanguages().source,
    onLevel: captureLevels.emit,
    onProgress: updateElapsedTime,
    onInterruption: handleInterruption,
  });
  capture = newCapture;

  try {
    await newCapture;
    if (capture === newCapture) setState({ status: 'listening' });
  } catch (error) {
    if (capture !== newCapture) return;
    capture = null;
    setState({ status: 'stopped', captureError: getCaptureErrorCode(error) });
  }
}

/** Releases the microphone. The speech heard so far is still captioned. */
export async function pauseListening(): Promise<void> {
  const closingCapture = capture;
  capture = null;
  stopCaptionSpeech();
  setState({ status: 'stopped' });
  const openedCapture = await closingCapture?.catch(() => null);
  await openedCapture?.stop();
}

export function retryFailedCaptions(): Promise<void> {
  return pipeline.retryFailed();
}

export function setAudioSource(audioSource: CaptureSource): void {
  setState({ audioSource, captureError: null });
}

export function setVoiceOn(isVoiceOn: boolean): void {
  if (!isVoiceOn) stopCaptionSpeech();
  setState({ isVoiceOn });
}

export async function discardSession(): Promise<void> {
  const userId = getCurrentUserId();
  await pauseListening();
  replaceSession([]);
  if (userId !== null) await removeDraft(userId);
}

/** Waits for the last captions. Returns the note's id, or null when nothing was transcribed. */
export async function saveAsNote(): Promise<string | null> {
  await pauseListening();
  await pipeline.waitUntilIdle();

  const { captions } = getState();
  if (captions.length === 0) setState({ elapsedMs: 0 });
  const lines = captions.filter(({ text }) => text !== '');
  if (lines.length === 0) return null;
  const noteId = await saveConversation({
    mode: 'simultaneous',
    languages: [...new Set([getCaptionLanguages().target, ...lines.map(({ sourceLang }) => sourceLang)])],
    utterances: lines.map((line) => ({ ...line, startedAt: new Date(line.startedAt).toISOString() })),
  });
  await discardSession();
  return noteId;
}

registerUserStore({
  async load(userId) {
    const captions = await readDraft(userId);
    if (userId === getCurrentUserId()) replaceSession(captions);
  },
  reset() {
    void pauseListening();
    replaceSession([]);
    setState(INITIAL_STATE);
  },
  async transfer({ sourceUserId, targetUserId }) {
    const captions = await readDraft(sourceUserId);
    if (getState().captions.length > 0) return;
    await writeDraft(targetUserId, captions);
    replaceSession(captions);
  },
});

subscribeToReconnection(() => void retryFailedCaptions());
