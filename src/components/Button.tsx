import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getGlow, radii, sizes, spacing, withOpacity } from '../constants/theme';
import { haptics } from '../services/feedback/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

/** The one action that a banner or a state view offers. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** A #RRGGBB token that replaces teal. */
  color?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface Appearance {
  frame: ViewStyle;
  contentColor: string;
}

const DISABLED_APPEARANCE: Appearance = {
  frame: { backgroundColor: colors.fill },
  contentColor: colors.textMuted,
};

function getAppearance(variant: ButtonVariant, color: string | undefined): Appearance {
  const fillColor = color ?? colors.primary;
  switch (variant) {
    case 'primary':
      return {
        frame: { backgroundColor: fillColor, boxShadow: getGlow(fillColor) },
        contentColor: colors.textOnColor,
      };
    case 'secondary':
      return {
        frame: {
          backgroundColor: withOpacity(fillColor, 0.11),
          borderColor: withOpacity(fillColor, 0.3),
          borderWidth: 1,
        },
        contentColor: color ?? colors.primaryLight,
      };
    case 'ghost':
      return { frame: {}, contentColor: color ?? colors.primaryLight };
    case 'danger':
      return { frame: { backgroundColor: colors.dangerFill }, contentColor: colors.textPrimary };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  color,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { frame, contentColor } = isDisabled ? DISABLED_APPEARANCE : getAppearance(variant, color);

  function handlePress() {
    haptics.press();
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, styles[size], frame, style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isLoading && icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={contentColor} />}
      <AppText
        variant={size === 'large' ? 'button' : 'label'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl, borderRadius: radii.md },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.sm },
  label: { flexShrink: 1 },
});
