import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';

import { colors, durations, radii, shadows, sizes, spacing } from '../constants/theme';
import { dismissToast, toastStore, type Toast } from '../services/feedback/toasts';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONES } from './tones';

const TOAST_TIMEOUT_MS = 4000;
const ACTION_TOAST_TIMEOUT_MS = 8000;

/** The app and each overlay window mount a host. The last one mounted is on top. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

export function ToastHost() {
  const hostId = useId();
  const isTopHost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return toast && isTopHost ? <ToastView toast={toast} /> : null;
}

function ToastView({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { message, tone = 'info', action } = toast;

  useEffect(() => {
    const timeout = setTimeout(dismissToast, toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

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
