import { create } from 'zustand';

import { readDraft, writeDraft } from '../services/interpreter/draftStorage';
import type { LanguagePair, Turn } from '../services/interpreter/turn';
import { saveConversation } from './notesStore';
import { getCurrentUserId, registerUserStore } from './userStores';

/** The one-phone conversation. It stays on the device until it is saved or discarded. */
export const useInterpreterDraftStore = create(() => ({ turns: [] as Turn[], isLoaded: false }));

registerUserStore({
  async load(userId) {
    const turns = await readDraft(userId);
    if (userId === getCurrentUserId()) useInterpreterDraftStore.setState({ turns, isLoaded: true });
  },
  reset: () => useInterpreterDraftStore.setState({ turns: [], isLoaded: false }),
  async transfer({ sourceUserId }) {
    const turns = await readDraft(sourceUserId);
    if (turns.length > 0) setDraftTurns(turns);
  },
});

export function setDraftTurns(turns: Turn[]): void {
  const userId = getCurrentUserId();
  if (userId === null) return;
  const previousTurns = useInterpreterDraftStore.getState().turns;
  useInterpreterDraftStore.setState({ turns });
  // The failure is shown through `writeFailures`, and the turns stay in memory.
  writeDraft(userId, turns, previousTurns).catch(() => undefined);
}

export function discardDraft(): void {
  setDraftTurns([]);
}

/** Returns the languages of the last turn whose direction is known. */
export function getDraftLanguages(turns: Turn[]): LanguagePair | null {
  const direction = turns.findLast((turn) => turn.direction)?.direction;
  if (!direction) return null;
  const { speaker, source, target } = direction;
  return speaker === 'own' ? { own: source, facing: target } : { own: target, facing: source };
}

/** Saves the draft as a note and returns its id. The draft remains if the note cannot be written. */
export async function saveDraft(): Promise<string> {
  const { turns } = useInterpreterDraftStore.getState();
  const utterances = turns.flatMap(({ direction, text, translation, status, startedAt, durationMs }) => {
    if (!direction || text === '') return [];
    const translations = status === 'done' ? { [direction.target]: translation } : {};
    return [{ sourceLang: direction.source, text, translations, startedAt, durationMs }];
  });
  const pair = getDraftLanguages(turns);
  const spokenLanguages = utterances.map((utterance) => utterance.sourceLang);
  const languages = [...new Set([...(pair ? [pair.own, pair.facing] : []), ...spokenLanguages])];
  const conversationId = await saveConversation({ mode: 'onePhone', languages, utterances });
  discardDraft();
  return conversationId;
}
