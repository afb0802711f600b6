import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './overlay/Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Blocks dismissal while the confirmed action runs. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'trash' : 'help-circle',
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  if (!isVisible) return null;

  return (
    <Overlay accessibilityLabel={title} onRequestClose={() => !isLoading && onCancel()}>
      <View style={styles.center}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <IconTile icon={icon} size={60} color={isDestructive ? colors.danger : colors.primaryBright} />
          <AppText variant="title" align="center" accessibilityRole="header" style={styles.text}>
            {title}
          </AppText>
          {!!message && (
            <AppText align="center" color={colors.textMuted} style={styles.text}>
              {message}
            </AppText>
          )}
          <View style={styles.buttons}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              variant="ghost"
              label={cancelLabel ?? t('common.cancel')}
              isDisabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  text: { alignSelf: 'stretch' },
  buttons: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.sm },
});
