import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.primaryBright}
        accessibilityLabel={label ?? t('common.loading')}
      />
      {!!label && (
        <AppText aria-hidden variant="secondary" align="center">
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
