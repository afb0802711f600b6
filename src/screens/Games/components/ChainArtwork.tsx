import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import type { LanguageCode } from '../../../constants/languages';
import { colors, radii, spacing } from '../../../constants/theme';

const EXAMPLE_CHAINS = {
  en: ['SUN', 'NET', 'TEA'],
  ko: ['자전거', '거북이', '이야기'],
  ja: ['りんご', 'ごりら', 'らっぱ'],
};

/** Three example words as letter tiles, with the letters that link them highlighted. */
export function ChainArtwork({ language }: { language: LanguageCode }) {
  const exampleLanguage = language === 'ko' || language === 'ja' ? language : 'en';
  const words = EXAMPLE_CHAINS[exampleLanguage];

  return (
    <DirectionView language={exampleLanguage} style={styles.chain}>
      {words.map((word, wordIndex) => (
        <View key={word} style={[styles.word, { marginStart: wordIndex * 2 * (TILE_SIZE + spacing.xs) }]}>
          {[...word].map((letter, index) => {
            const isLink =
              (index === 0 && wordIndex > 0) || (index === word.length - 1 && wordIndex < words.length - 1);
            return (
              <View key={index} style={[styles.tile, isLink && styles.linkTile]}>
                <AppText
                  variant="heading"
                  language={exampleLanguage}
                  color={isLink ? colors.textOnColor : colors.textPrimary}
                  allowFontScaling={false}
                >
                  {letter}
                </AppText>
              </View>
            );
          })}
        </View>
      ))}
    </DirectionView>
  );
}

const TILE_SIZE = 34;

const styles = StyleSheet.create({
  chain: { gap: spacing.xs },
  word: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xs,
    backgroundColor: colors.fillStrong,
  },
  linkTile: { backgroundColor: colors.amber },
});
