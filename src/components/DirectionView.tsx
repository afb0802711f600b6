import { View, type ViewProps } from 'react-native';

import type { LanguageCode } from '../constants/languages';
import { useSurroundingLanguage } from '../hooks/useSurroundingLanguage';
import { getDirectionProps, getDirectionStyle } from '../utils/textDirection';

interface DirectionViewProps extends ViewProps {
  language?: LanguageCode;
}

/** Lays its children out in the direction of `language`, or of the surrounding i18next language. */
export function DirectionView({ language: requestedLanguage, style, ...viewProps }: DirectionViewProps) {
  const surroundingLanguage = useSurroundingLanguage();
  const language = requestedLanguage ?? surroundingLanguage;
  return (
    <View {...getDirectionProps(language)} {...viewProps} style={[getDirectionStyle(language), style]} />
  );
}
