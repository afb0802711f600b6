import { useState } from 'react';

import type { LanguageCode } from '../../../constants/languages';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { useRoomPreferencesStore } from '../../../stores/rooms/roomPreferencesStore';

/** The name and language with which the user enters a room. Both default to the last ones used. */
export function useParticipantForm() {
  const savedName = useRoomPreferencesStore((state) => state.displayName);
  const savedLanguage = useRoomPreferencesStore((state) => state.language);
  const interfaceLanguage = usePreferencesStore((state) => state.interfaceLanguage);
  const [typedName, setDisplayName] = useState<string | null>(null);
  const [chosenLanguage, setLanguage] = useState<LanguageCode | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const displayName = typedName ?? savedName;
  const language = chosenLanguage ?? savedLanguage ?? interfaceLanguage;
  const isNameEmpty = displayName.trim() === '';

  /** Returns the values, or null after revealing the errors. */
  function validateForm() {
    setIsSubmitted(true);
    return isNameEmpty ? null : { displayName: displayName.trim(), language };
  }

  function resetForm() {
    setDisplayName(null);
    setLanguage(null);
    setIsSubmitted(false);
  }

  return {
    displayName,
    language,
    isSubmitted,
    hasNameError: isSubmitted && isNameEmpty,
    setDisplayName,
    setLanguage,
    validateForm,
    resetForm,
  };
}

export type ParticipantForm = ReturnType<typeof useParticipantForm>;
