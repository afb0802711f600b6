import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LanguageCode } from '../constants/languages';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Flag } from './Flag';

interface FlagStackProps {
  languages: readonly LanguageCode[];
  size?: number;
}

const MAX_FLAG_COUNT = 3;

export function FlagStack({ languages, size = 22 }: FlagStackProps) {
  const { t } = useTranslation();
  const uniqueLanguages = [...new Set(languages)];
  const hiddenCount = uniqueLanguages.length - MAX_FLAG_COUNT;
  if (uniqueLanguages.length === 0) return null;

  const label = uniqueLanguages.map((language) => t(`languages.${language}`)).join(', ');
  return (
    <View accessible role="img" accessibilityLabel={label} style={styles.stack}>
      {uniqueLanguages.slice(0, MAX_FLAG_COUNT).map((language, index) => (
        <View key={language} style={[styles.ring, index > 0 && { marginStart: -size / 3 }]}>
          <Flag language={language} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && <AppText variant="caption" style={styles.count}>{`+${hiddenCount}`}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { borderRadius: radii.full, borderWidth: 1.5, borderColor: colors.surface },
  count: { marginHorizontal: spacing.xxs },
});
