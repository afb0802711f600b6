import { getAudioRoute, playbackQueue } from '../services/audio';
import { type Caption, getCaptionTranslation } from '../services/captions/caption';
import { speakText } from './speechStore';

/** The newest caption and the one before it; an older one is cut off. */
const MAX_QUEUED_CAPTION_COUNT = 2;

let queuedIndices: number[] = [];

function getGroupId(index: number): string {
  return `caption-${index}`;
}

/** Speaks a final caption in the earphones, at most one caption behind the newest. */
export function speakCaption(caption: Caption): void {
  const translation = getCaptionTranslation(caption);
  // A retried caption arrives after newer ones, and would be heard out of order.
  const isLate = caption.index <= (queuedIndices.at(-1) ?? -1);
  if (!translation || isLate || getAudioRoute().earphones === 'absent') return;

  queuedIndices.push(caption.index);
  const staleIndices = queuedIndices.splice(0, queuedIndices.length - MAX_QUEUED_CAPTION_COUNT);
  staleIndices.forEach((index) => playbackQueue.stop(getGroupId(index)));
  void speakText({ ...translation, output: 'earphones', groupId: getGroupId(caption.index) });
}

export function stopCaptionSpeech(): void {
  queuedIndices.forEach((index) => playbackQueue.stop(getGroupId(index)));
  queuedIndices = [];
}
