import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Defaults to 'compact' with `onBack`, and to 'large' without. */
  variant?: 'large' | 'compact';
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  variant = onBack ? 'compact' : 'large',
  leading,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />}
      {leading}
      <View style={styles.titles}>
        {!!title && (
          <AppText
            variant={variant === 'large' ? 'largeTitle' : 'heading'}
            accessibilityRole="header"
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="secondary" maxFontSizeMultiplier={1.4} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
