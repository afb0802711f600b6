/** Speaks the other participants' live utterances. The backlog is never spoken. */
import { create } from 'zustand';

import type { RoomUtterance } from '../../api/generated';
import { getAudioRoute, playbackQueue, type AudioRoute, type OutputDevice } from '../../services/audio';
import { getTextInLanguage } from '../../services/rooms/listeners';
import { speakText } from '../speechStore';
import { getCurrentUserId } from '../userStores';
import { useRoomMicrophoneStore, type MicrophoneMode } from './roomMicrophoneStore';
import { useRoomPreferencesStore } from './roomPreferencesStore';
import { subscribeToRoomMessages } from './roomSession';
import { selectOwnLanguage, useRoomStore } from './roomStore';

/** When people speak faster than playback, older lines stay as text so that speech keeps up. */
const MAX_QUEUED_UTTERANCE_COUNT = 4;

/** Browsers cannot detect earphones, so the user confirms them, once per visit to a room. */
export const useRoomSpeechStore = create(() => ({ hasConfirmedEarphones: false }));

const queuedUtteranceIds = new Set<string>();

function isContinuousMode(mode: MicrophoneMode | null): boolean {
  return mode === 'openMic' || mode === 'lecture';
}

export function hasEarphones({ earphones }: AudioRoute, hasConfirmedEarphones: boolean): boolean {
  return earphones === 'connected' || (earphones === 'unknown' && hasConfirmedEarphones);
}

/** Returns null for text only: beside an open microphone, a loudspeaker would start a loop. */
function chooseRoomOutput(): OutputDevice | null {
  if (!isContinuousMode(useRoomMicrophoneStore.getState().mode)) {
    return 'system';
  }
  const { hasConfirmedEarphones } = useRoomSpeechStore.getState();
  return hasEarphones(getAudioRoute(), hasConfirmedEarphones) ? 'earphones' : null;
}

export async function speakUtterance(utterance: RoomUtterance): Promise<void> {
  const language = selectOwnLanguage(useRoomStore.getState());
  const text = getTextInLanguage(utterance, language);
  const output = chooseRoomOutput();
  if (!text || !output || queuedUtteranceIds.has(utterance.id)) {
    return;
  }
  if (queuedUtteranceIds.size >= MAX_QUEUED_UTTERANCE_COUNT) {
    // The first id is the one that is playing.
    const oldestWaitingId = [...queuedUtteranceIds][1];
    queuedUtteranceIds.delete(oldestWaitingId);
    playbackQueue.stop(oldestWaitingId);
  }
  queuedUtteranceIds.add(utterance.id);
  await speakText({ text, language, output, groupId: utterance.id });
  queuedUtteranceIds.delete(utterance.id);
}

function stopSpeech(): void {
  // Newest first, so that stopping one does not start the next.
  [...queuedUtteranceIds].reverse().forEach((id) => playbackQueue.stop(id));
}

export function setSpeechEnabled(isSpeechEnabled: boolean): void {
  useRoomPreferencesStore.setState({ isSpeechEnabled });
  if (!isSpeechEnabled) {
    stopSpeech();
  }
}

export function confirmEarphones(): void {
  useRoomSpeechStore.setState({ hasConfirmedEarphones: true });
}

subscribeToRoomMessages((message) => {
  const isFromOther = message.type === 'utterance' && message.utterance.speakerId !== getCurrentUserId();
  if (isFromOther && useRoomPreferencesStore.getState().isSpeechEnabled) {
    void speakUtterance(message.utterance);
  }
});

// The microphone would record what is playing. Push-to-talk holds back the waiting clips by itself.
useRoomMicrophoneStore.subscribe(({ mode }, previous) => {
  if (mode === previous.mode || mode === null) {
    return;
  }
  const activePlayback = playbackQueue.getActive();
  if (isContinuousMode(mode)) {
    stopSpeech();
  } else if (activePlayback?.isAudibleToMicrophone && activePlayback.groupId) {
    playbackQueue.stop(activePlayback.groupId);
  }
});

useRoomStore.subscribe(({ room }, previous) => {
  if (room === null && previous.room !== null) {
    stopSpeech();
    useRoomSpeechStore.setState({ hasConfirmedEarphones: false });
  }
});
