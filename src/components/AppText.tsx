import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { LANGUAGES, type LanguageCode } from '../constants/languages';
import { colors, typography, type TextVariant } from '../constants/theme';
import { useSurroundingLanguage } from '../hooks/useSurroundingLanguage';
import { useTextStyle } from '../hooks/useTextStyle';
import {
  getDirectionPrefix,
  getDirectionProps,
  getDirectionStyle,
  getTextAlignmentStyle,
  isolateNumericRuns,
  type TextAlignment,
} from '../utils/textDirection';
import { splitTextByRanges, type TextRange } from '../utils/textSegments';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  /** Selects the font, line height and direction. Defaults to the surrounding i18next language. */
  language?: LanguageCode;
  align?: TextAlignment;
  /** Applies when `children` is one string. */
  underlinedRanges?: readonly TextRange[];
}

const MUTED_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'overline'];
const TITLE_MAX_FONT_SCALE = 1.5;
const BODY_MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = MUTED_VARIANTS.includes(variant) ? colors.textMuted : colors.textPrimary,
  language: requestedLanguage,
  align = 'start',
  underlinedRanges,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const surroundingLanguage = useSurroundingLanguage();
  const language = requestedLanguage ?? surroundingLanguage;
  const textStyle = useTextStyle(variant, language);
  const isTitle = typography[variant].fontSize >= typography.title.fontSize;
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};

  function formatChild(child: ReactNode): ReactNode {
    const needsIsolation = typeof child === 'string' && LANGUAGES[language].isRightToLeft;
    return needsIsolation ? isolateNumericRuns(child) : child;
  }

  function renderContent(): ReactNode {
    if (typeof children !== 'string' || !underlinedRanges?.length) {
      return Children.map(children, formatChild);
    }
    return splitTextByRanges(children, underlinedRanges).map((segment, index) =>
      segment.isInRange ? (
        <Text key={index} style={styles.underline} testID="underlined-text">
          {formatChild(segment.text)}
        </Text>
      ) : (
        formatChild(segment.text)
      ),
    );
  }

  return (
    <Text
      accessibilityLanguage={LANGUAGES[language].locale}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isTitle ? TITLE_MAX_FONT_SCALE : BODY_MAX_FONT_SCALE}
      {...getDirectionProps(language)}
      {...textProps}
      style={[
        textStyle,
        getDirectionStyle(language),
        getTextAlignmentStyle(language, align),
        { color },
        !!(flex || flexShrink) && styles.shrinkable,
        style,
      ]}
    >
      {getDirectionPrefix(language) || null}
      {renderContent()}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A browser otherwise keeps flexible text as wide as its longest word.
  shrinkable: { minWidth: 0 },
  underline: {
    textDecorationLine: 'underline',
    textDecorationColor: colors.amber,
    ...(Platform.OS === 'web' && { textUnderlineOffset: '0.2em', textDecorationSkipInk: 'none' }),
  },
});
