import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import type { LanguageCode } from '../../../constants/languages';
import { colors, spacing } from '../../../constants/theme';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { getSpeechOutput, isRecognitionWeak, useCapabilitiesStore } from '../../../stores/capabilitiesStore';
import { type CaptionLanguages, setCaptionLanguage } from '../../../stores/simultaneousSettingsStore';
import { GlossaryButton } from '../../Glossary/components/GlossaryButton';
import { useCaptionLanguages } from '../hooks/useCaptionLanguages';

function LanguageChip({ side }: { side: keyof CaptionLanguages }) {
  const { t } = useTranslation();
  const language = useCaptionLanguages()[side];
  const capabilities = useCapabilitiesStore();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const title = t(`simultaneous.${side}Language`);
  const name = t(`languages.${language}`);

  function getNotes(code: LanguageCode): ('weakRecognition' | 'textOnly')[] {
    if (side === 'source') return isRecognitionWeak(capabilities, code) ? ['weakRecognition'] : [];
    return getSpeechOutput(capabilities, code) === 'textOnly' ? ['textOnly'] : [];
  }

  return (
    <>
      <Chip
        flag={isNarrow ? undefined : language}
        label={name}
        accessibilityLabel={`${title}: ${name}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.chip}
      />
      <LanguagePickerSheet
        isVisible={isPickerVisible}
        title={title}
        selectedLanguage={language}
        getNotes={getNotes}
        onSelect={(code) => setCaptionLanguage(side, code)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export function LanguageRow() {
  const { source, target } = useCaptionLanguages();
  return (
    <View style={styles.row}>
      <LanguageChip side="source" />
      <Icon name="arrow-forward" size={16} color={colors.textMuted} />
      <LanguageChip side="target" />
      <GlossaryButton languages={{ sourceLang: source, targetLang: target }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  chip: { flexShrink: 1 },
});
