import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import type { LanguageCode } from '../../../constants/languages';
import { useActivePlayback } from '../../../hooks/useActivePlayback';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatNumber } from '../../../i18n/formatting';
import { playbackQueue } from '../../../services/audio';
import { setSpeed, setVoice, speakText, useSpeechStore } from '../../../stores/speechStore';
import { useVoices } from '../hooks/useVoices';

const SPEEDS = [0.75, 1, 1.25, 1.5];
const PREVIEW_GROUP_ID = 'voicePreview';

export function formatSpeed(speed: number, language: LanguageCode): string {
  return `${formatNumber(speed, language)}×`;
}

function stopPreview(): void {
  playbackQueue.stop(PREVIEW_GROUP_ID);
}

function VoiceControls() {
  const { t } = useTranslation();
  const interfaceLanguage = useSurroundingLanguage();
  const { language, voices, selectedVoice } = useVoices();
  const speed = useSpeechStore((state) => state.speed);
  const isPlaying = useActivePlayback()?.groupId === PREVIEW_GROUP_ID;
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);

  useEffect(() => stopPreview, []);

  async function playPreview() {
    stopPreview();
    setHasPreviewFailed(false);
    const text = t('settings.previewText', { lng: language });
    const result = await speakText({ text, language, groupId: PREVIEW_GROUP_ID });
    setHasPreviewFailed(result === 'failed' || result === 'unavailable');
  }

  return (
    <>
      <SectionLabel>{t('settings.voice')}</SectionLabel>
      {voices.length === 0 ? (
        <Banner tone="info" message={t('settings.deviceVoiceMessage')} />
      ) : (
        <ChipRow isWrapping>
          {voices.map(({ id, label }) => (
            <Chip
              key={id}
              icon="volume-medium"
              label={label}
              isSelected={id === selectedVoice?.id}
              onPress={() => {
                setVoice(id);
                void playPreview();
              }}
            />
          ))}
        </ChipRow>
      )}
      <SectionLabel>{t('settings.speed')}</SectionLabel>
      <SegmentedControl
        accessibilityLabel={t('settings.speed')}
        options={SPEEDS.map((value) => ({ value, label: formatSpeed(value, interfaceLanguage) }))}
        value={speed}
        onChange={(value) => {
          setSpeed(value);
          void playPreview();
        }}
      />
      {hasPreviewFailed && <Banner tone="error" message={t('settings.previewFailed')} />}
      <Button
        variant="secondary"
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'common.stop' : 'settings.preview')}
        onPress={isPlaying ? stopPreview : () => void playPreview()}
      />
    </>
  );
}

export function VoiceSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('settings.voiceAndSpeed')}>
      <VoiceControls />
    </Sheet>
  );
}
