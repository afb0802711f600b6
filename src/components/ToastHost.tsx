import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, durations, radii, shadows, sizes, spacing } from '../constants/theme';
import { dismissToast, toastStore } from '../services/feedback/toasts';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsTopLayer } from './overlay/useIsTopLayer';
import { TONES } from './tones';

/** Shows toasts in the app's own window. While an overlay is open, the overlay shows them. */
export function ToastHost() {
  return useIsTopLayer() ? <CurrentToast /> : null;
}

export function CurrentToast() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toast, expiresAt } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(dismissToast, expiresAt - Date.now());
    return () => clearTimeout(timeout);
  }, [toast, expiresAt]);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;

  return (
    // The offset leaves the header's buttons reachable.
    <View style={[styles.position, { top: Math.max(insets.top, spacing.md) + sizes.button }]}>
      <Animated.View entering={FadeInUp.duration(durations.normal)} style={styles.toast} testID="toast">
        <Icon name={TONES[tone].icon} color={TONES[tone].color} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action ? (
          <Button
            variant="ghost"
            size="small"
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        ) : (
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('components.dismiss')}
            onPress={dismissToast}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingStart: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%' },
});
