import { useTranslation } from 'react-i18next';

import { getSpeechOutput, useCapabilitiesStore } from '../../../stores/capabilitiesStore';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { useSpeechStore } from '../../../stores/speechStore';

/** The voices of the interface language, or of English when nothing can speak that language. */
export function useVoices() {
  const { t } = useTranslation();
  const interfaceLanguage = usePreferencesStore((state) => state.interfaceLanguage);
  const capabilitiesState = useCapabilitiesStore();
  const preferredVoice = useSpeechStore((state) => state.voice);

  const isTextOnly = getSpeechOutput(capabilitiesState, interfaceLanguage) === 'textOnly';
  const language = isTextOnly ? 'en' : interfaceLanguage;
  const voiceIds = capabilitiesState.capabilities?.languages[language]?.voices ?? [];

  // Any other id is an engine's internal name, which means nothing to a listener.
  const voices = voiceIds.map((id, index) => ({
    id,
    label:
      id === 'female' || id === 'male'
        ? t(`settings.voices.${id}`)
        : t('settings.voices.numbered', { number: index + 1 }),
  }));
  const selectedVoice = voices.find(({ id }) => id === preferredVoice) ?? voices.at(0);

  return {
    language,
    voices,
    selectedVoice,
    selectedLabel: selectedVoice?.label ?? t('settings.voices.device'),
  };
}
