import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing, withOpacity } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatMemoryDate } from '../../../services/reminders/formatMemoryDate';
import { showToast } from '../../../services/feedback/toasts';
import type { Memory } from '../../../services/sync/records';
import { deleteRecords, ignoreShownFailure } from '../../../stores/syncStore';

export function RememberedNotice({ memory }: { memory: Memory }) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const label = memory.date
    ? t('companion.rememberedDate', { memory: memory.text, date: formatMemoryDate(memory.date, language) })
    : t('companion.remembered', { memory: memory.text });

  function forgetMemory() {
    deleteRecords('memories', [memory]).then(
      () => showToast({ message: t('companion.forgotten') }),
      ignoreShownFailure,
    );
  }

  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.pill} />
      <Icon name="checkmark-circle" size={16} color={colors.primaryBright} />
      <AppText variant="chip" color={colors.primaryBright} style={styles.label}>
        {label}
      </AppText>
      <Touchable
        accessibilityLabel={t('common.undo')}
        accessibilityHint={label}
        onPress={forgetMemory}
        style={styles.undoButton}
      >
        <AppText variant="chip">{t('common.undo')}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    paddingStart: spacing.md,
  },
  // Drawn inset, so that the pill is slimmer than its button's touch target.
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    start: 0,
    end: 0,
    borderRadius: radii.lg,
    backgroundColor: withOpacity(colors.primary, 0.1),
  },
  label: { flexShrink: 1, paddingStart: 6, paddingVertical: spacing.md },
  undoButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
  },
});
