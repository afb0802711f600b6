import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LANGUAGES, type LanguageCode } from '../constants/languages';
import { colors, radii, spacing } from '../constants/theme';
import { haptics } from '../services/feedback/haptics';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type LanguageNote = 'textOnly' | 'phoneVoice' | 'weakRecognition';

interface LanguageOptionProps {
  language: LanguageCode;
  isSelected: boolean;
  notes: readonly LanguageNote[];
  onSelect: (language: LanguageCode) => void;
  style?: StyleProp<ViewStyle>;
}

export function LanguageOption({ language, isSelected, notes, onSelect, style }: LanguageOptionProps) {
  const { t } = useTranslation();
  const { nativeName } = LANGUAGES[language];
  const translatedName = t(`languages.${language}`);
  const noteTexts = notes.map((note) => t(`components.languagePicker.notes.${note}`));

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={[...new Set([nativeName, translatedName, ...noteTexts])].join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        haptics.select();
        onSelect(language);
      }}
      style={[styles.option, isSelected && styles.selected, style]}
    >
      <View style={styles.row}>
        <View>
          <Flag language={language} size={30} />
          {isSelected && (
            <View style={styles.check}>
              <Icon name="checkmark" size={12} color={colors.textOnColor} />
            </View>
          )}
        </View>
        <View style={styles.names}>
          <AppText variant="bodyStrong" language={language} style={styles.name}>
            {nativeName}
          </AppText>
          <AppText variant="caption" style={styles.name}>
            {translatedName}
          </AppText>
        </View>
      </View>
      {notes.map((note, index) => (
        <AppText
          key={note}
          variant="caption"
          color={note === 'phoneVoice' ? colors.textSecondary : colors.amber}
        >
          {noteTexts[index]}
        </AppText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 66,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryBright, backgroundColor: colors.surfaceSelected },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  check: {
    position: 'absolute',
    end: -6,
    bottom: -6,
    padding: 1,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surfaceSelected,
    backgroundColor: colors.primaryBright,
  },
  names: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
});
