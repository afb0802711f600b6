import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getTint, radii, sizes, spacing, withOpacity } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: string;
  action?: ButtonAction;
  /** Further actions, below `action`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  color = colors.primaryBright,
  action,
  children,
  style,
}: EmptyStateProps) {
  return (
    <View style={[styles.state, style]}>
      <View style={[styles.halo, { backgroundColor: withOpacity(color, 0.06) }]}>
        <View style={[styles.circle, { backgroundColor: getTint(color) }]}>
          <Icon name={icon} size={34} color={color} />
        </View>
      </View>
      <AppText variant="heading" align="center" accessibilityRole="header" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText align="center" color={colors.textMuted} style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  halo: { padding: 14, marginBottom: spacing.sm, borderRadius: radii.full },
  circle: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
