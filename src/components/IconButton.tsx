import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../constants/theme';
import { haptics } from '../services/feedback/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  default: { backgroundColor: colors.fill, iconColor: colors.textSecondary },
  plain: { backgroundColor: colors.transparent, iconColor: colors.textMuted },
  primary: { backgroundColor: colors.primary, iconColor: colors.textOnColor },
  danger: { backgroundColor: colors.dangerFill, iconColor: colors.textPrimary },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  /** Makes the button a toggle, filled while true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The icon's color. */
  color?: string;
  size?: number;
  caption?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  onPress,
  variant = 'default',
  isSelected,
  isDisabled = false,
  color,
  size = sizes.touchTarget,
  caption,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { backgroundColor, iconColor } = APPEARANCES[isSelected ? 'primary' : variant];

  function handlePress() {
    haptics.press();
    onPress();
  }

  return (
    <Touchable
      {...touchableProps}
      disabled={isDisabled}
      isSelected={isSelected}
      onPress={handlePress}
      style={[styles.button, !caption && styles.round, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} size={size / 2} color={isSelected ? iconColor : (color ?? iconColor)} />
      </View>
      {!!caption && (
        <AppText variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  round: { borderRadius: radii.full },
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
});
