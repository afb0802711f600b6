import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAG_ASSETS } from '../constants/flags';
import type { LanguageCode } from '../constants/languages';
import { colors, radii } from '../constants/theme';

interface FlagProps {
  language: LanguageCode;
  size?: number;
}

/** Decorative: the language's name always stands beside it or in the parent's label. */
export const Flag = memo(function Flag({ language, size = 24 }: FlagProps) {
  // Nepal's flag is not rectangular, so its square needs a ground.
  const backgroundColor = language === 'ne' ? colors.white : colors.fill;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Image accessibilityLabel="" source={FLAG_ASSETS[language]} style={StyleSheet.absoluteFill} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, overflow: 'hidden' },
});
