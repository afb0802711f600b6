import type { RoomResponse, RoomUtterance } from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';

/** Returns each distinct listener language once. `participants` lists the host even when away. */
export function listTargetLanguages(room: RoomResponse, source: LanguageCode): LanguageCode[] {
  const languages = new Set(room.participants.map(({ language }) => language));
  return [...languages].filter((language) => language !== source);
}

/** Returns the text of `utterance` in `language`, or undefined when it has no such translation. */
export function getTextInLanguage(utterance: RoomUtterance, language: LanguageCode): string | undefined {
  return utterance.sourceLang === language ? utterance.text : utterance.translations[language];
}

/** Returns every text that the listeners' devices speak for `utterance`. */
export function listSpokenTexts(room: RoomResponse, utterance: RoomUtterance): string[] {
  return room.participants
    .filter(({ userId }) => userId !== utterance.speakerId)
    .flatMap(({ language }) => getTextInLanguage(utterance, language) ?? []);
}
