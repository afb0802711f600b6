import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageCode } from '../../../constants/languages';
import { playbackQueue } from '../../../services/audio';
import { showToast } from '../../../services/feedback/toasts';
import { speakText } from '../../../stores/speechStore';

export const READ_ALOUD_GROUP_ID = 'companion';

/** Reads one message at a time: starting another stops this one. */
export function useReadAloud({ id, text, language }: { id: string; text: string; language: LanguageCode }) {
  const { t } = useTranslation();
  // An id rather than a flag, because the list reuses a row's state for other messages.
  const [readingId, setReadingId] = useState<string | null>(null);
  const isReading = readingId === id;

  async function toggleReading() {
    playbackQueue.stop(READ_ALOUD_GROUP_ID);
    if (isReading) return;
    setReadingId(id);
    const result = await speakText({ text, language, groupId: READ_ALOUD_GROUP_ID });
    setReadingId((currentId) => (currentId === id ? null : currentId));
    if (result === 'unavailable' || result === 'failed') showToast({ message: t('companion.noVoice') });
  }

  return { isReading, toggleReading };
}
