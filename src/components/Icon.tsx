import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { LANGUAGES } from '../constants/languages';
import { colors } from '../constants/theme';
import { useSurroundingLanguage } from '../hooks/useSurroundingLanguage';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

const DIRECTIONAL_ICON =
  /^((chevron|arrow|caret)-(back|forward|undo|redo)|return-|send|enter|exit|log-|list)/;

/** A decorative glyph; the control around it carries the accessible name. */
export function Icon({ name, size = 22, color = colors.textSecondary, style }: IconProps) {
  const language = useSurroundingLanguage();
  const isMirrored = LANGUAGES[language].isRightToLeft && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
