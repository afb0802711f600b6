import type { LanguageNote } from '../components/LanguageGrid';
import type { LanguageCode } from '../constants/languages';
import { getSpeechOutput, isRecognitionWeak, useCapabilitiesStore } from '../stores/capabilitiesStore';

/** Returns a function that lists a language's limits. A language with a server voice has no voice note. */
export function useLanguageNotes(): (language: LanguageCode) => LanguageNote[] {
  const state = useCapabilitiesStore();
  return (language) => {
    const notes: LanguageNote[] = [];
    const speechOutput = getSpeechOutput(state, language);
    if (speechOutput === 'phone') notes.push('phoneVoice');
    if (speechOutput === 'textOnly') notes.push('textOnly');
    if (isRecognitionWeak(state, language)) notes.push('weakRecognition');
    return notes;
  };
}
