import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Flag } from '../../../components/Flag';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import type { LanguageNote } from '../../../components/LanguageGrid';
import { Touchable } from '../../../components/Touchable';
import { type LanguageCode, LANGUAGES } from '../../../constants/languages';
import { colors, gradients } from '../../../constants/theme';
import type { Side } from '../../../services/interpreter/turn';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { swapLanguages, useLanguagePair } from '../../../stores/interpreterPreferencesStore';
import { useLanguageNotes } from '../../../hooks/useLanguageNotes';
import { styles } from '../styles/InterpretScreen.styles';
import { SideLanguagePicker } from './SideLanguagePicker';

const NOTE_ICONS: Record<LanguageNote, IconName> = {
  phoneVoice: 'phone-portrait-outline',
  textOnly: 'volume-mute-outline',
  weakRecognition: 'keypad-outline',
};

function LanguageButton({ side, language }: { side: Side; language: LanguageCode }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = t(side === 'own' ? 'interpreter.home.myLanguage' : 'interpreter.home.theirLanguage');
  const { nativeName } = LANGUAGES[language];
  return (
    <View style={styles.languageColumn}>
      <Touchable
        accessibilityLabel={`${title}: ${nativeName}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.languageButton}
      >
        <Flag language={language} size={56} />
        <View style={styles.languageName}>
          <AppText variant="heading" language={language} align="center" maxFontSizeMultiplier={1.5}>
            {nativeName}
          </AppText>
        </View>
        <AppText variant="secondary" align="center">
          {side === 'own' ? t('interpreter.home.me') : t(`languages.${language}`)}
        </AppText>
      </Touchable>
      <SideLanguagePicker
        side={side}
        title={title}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

function NoteRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.noteRow}>
      <Icon name={icon} size={16} color={colors.amber} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.flexibleText}>
        {text}
      </AppText>
    </View>
  );
}

export function LanguagePairCard({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const languages = useLanguagePair();
  const getNotes = useLanguageNotes();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  return (
    <Card gradient={gradients.hero} style={styles.pairCard}>
      <View style={styles.pairRow}>
        <LanguageButton side="own" language={languages.own} />
        <IconButton
          icon="swap-horizontal"
          accessibilityLabel={t('interpreter.home.swap')}
          onPress={swapLanguages}
        />
        <LanguageButton side="facing" language={languages.facing} />
      </View>
      <Button label={t('interpreter.home.start')} icon="mic" onPress={onStart} style={styles.startButton} />
      {!isOnline && <NoteRow icon="cloud-offline-outline" text={t('common.noConnection')} />}
      {[languages.own, languages.facing].flatMap((language) =>
        getNotes(language).map((note) => (
          <NoteRow
            key={`${language}.${note}`}
            icon={NOTE_ICONS[note]}
            text={t(`interpreter.home.${note}`, { language: t(`languages.${language}`) })}
          />
        )),
      )}
    </Card>
  );
}
