import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { colors, gradients, sizes, spacing } from '../../../constants/theme';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { parseRoomCode } from '../../../services/rooms/roomCode';
import type { useCodeLookup } from '../hooks/useCodeLookup';
import { CodeInput } from './CodeInput';

export function JoinCard({ code, errorCode, isLoading, enterCode }: ReturnType<typeof useCodeLookup>) {
  const { t } = useTranslation();

  async function pasteCode() {
    // The user may deny access to the clipboard.
    await enterCode(await getStringAsync().catch(() => code));
  }

  function changeText(text: string) {
    // A surplus character must not count as another guess.
    if (parseRoomCode(text) !== code) {
      void enterCode(text);
    }
  }

  return (
    <Card gradient={gradients.hero} borderColor={colors.borderStrong} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t('rooms.join.title')}
        </AppText>
        {isLoading ? (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.primaryLight}
            style={styles.action}
          />
        ) : (
          <IconButton
            variant="plain"
            icon={code ? 'close-circle' : 'clipboard-outline'}
            color={colors.textSecondary}
            accessibilityLabel={t(code ? 'common.clear' : 'rooms.join.paste')}
            onPress={code ? () => enterCode('') : pasteCode}
            style={styles.action}
          />
        )}
      </View>
      <CodeInput
        code={code}
        hasError={errorCode === 'room_code_unknown'}
        onChangeText={changeText}
        onSubmit={() => enterCode(code)}
      />
      {!!errorCode && (
        <AppText variant="secondary" color={colors.danger} accessibilityRole="alert" style={styles.error}>
          {getErrorCodeMessage(errorCode)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { width: sizes.touchTarget, height: sizes.touchTarget, marginEnd: -spacing.sm },
  error: { marginTop: spacing.md },
});
