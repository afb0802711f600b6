import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, withOpacity } from '../constants/theme';
import { useIsCrampedLayout } from '../hooks/useIsCrampedLayout';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
  onDismiss,
  style,
  testID,
}: BannerProps) {
  const { t } = useTranslation();
  const isCramped = useIsCrampedLayout();
  const { color } = TONES[tone];
  const frame = { backgroundColor: withOpacity(color, 0.08), borderColor: withOpacity(color, 0.35) };
  const actionButton = action && (
    <Button
      {...action}
      variant="ghost"
      size="small"
      color={color}
      style={!isCramped && styles.inlineAction}
    />
  );

  return (
    <View aria-live="polite" style={[styles.banner, frame, style]} testID={testID}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={color} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {!isCramped && actionButton}
        {onDismiss && (
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('components.dismiss')}
            onPress={onDismiss}
          />
        )}
      </View>
      {isCramped && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.md, borderWidth: 1 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  message: { flex: 1, padding: 10 },
  inlineAction: { maxWidth: '45%', paddingStart: spacing.xs },
});
