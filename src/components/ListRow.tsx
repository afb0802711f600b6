import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LanguageCode } from '../constants/languages';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleLanguage?: LanguageCode;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. Must not be interactive. */
  trailing?: ReactNode;
  /** A toggle or button. It sits outside the pressable area, because controls must not nest. */
  control?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  variant?: 'card' | 'plain';
  isDestructive?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  titleLanguage,
  icon,
  iconColor,
  leading,
  trailing,
  control,
  onPress,
  onLongPress,
  variant = 'card',
  isDestructive = false,
  accessibilityLabel,
  style,
  testID,
}: ListRowProps) {
  const hasChevron = onPress && trailing === undefined && !control;
  const contentStyle = [styles.content, variant === 'card' && styles.cardContent];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? colors.danger : iconColor} />)}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          language={titleLanguage}
          color={isDestructive ? colors.danger : colors.textPrimary}
          numberOfLines={3}
          style={styles.text}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" style={styles.text}>
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color={colors.textMuted} /> : trailing}
    </>
  );

  return (
    <View style={[styles.row, variant === 'card' && styles.card, style]} testID={testID}>
      {onPress || onLongPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!control && <View style={variant === 'card' && styles.cardControl}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  cardContent: { paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radii.lg },
  cardControl: { paddingEnd: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
