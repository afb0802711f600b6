import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Bubble } from '../../../components/Bubble';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { colors, spacing, withOpacity } from '../../../constants/theme';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { formatDuration } from '../../../i18n/formatting';
import type { PendingUtterance } from '../../../services/rooms/UtteranceOutbox';
import { getRoomSession } from '../../../stores/rooms/roomSession';
import { selectIsWritable, useRoomStore } from '../../../stores/rooms/roomStore';

function FailureActions({ utterance, errorCode }: { utterance: PendingUtterance; errorCode: string }) {
  const { t } = useTranslation();
  const { id, text, translations } = utterance;
  const outbox = getRoomSession()?.outbox;
  const isTranslationFailure = text !== null && translations === null;
  return (
    <>
      {!isTranslationFailure && <AppText variant="secondary">{getErrorCodeMessage(errorCode)}</AppText>}
      <Button
        label={t(isTranslationFailure ? 'common.translationFailed' : 'common.retry')}
        icon="refresh"
        size="small"
        variant="secondary"
        color={colors.danger}
        onPress={() => outbox?.retry(id)}
        style={styles.retry}
      />
      <View style={styles.otherActions}>
        {isTranslationFailure && (
          <Button
            label={t('rooms.feed.sendOriginal')}
            size="small"
            variant="ghost"
            onPress={() => outbox?.sendUntranslated(id)}
            style={styles.sendOriginal}
          />
        )}
        <IconButton
          icon="trash-outline"
          variant="plain"
          accessibilityLabel={t('common.discard')}
          onPress={() => outbox?.remove([id])}
        />
      </View>
    </>
  );
}

/** One of the user's lines that the server has not relayed yet. */
export function PendingUtteranceRow({ utterance }: { utterance: PendingUtterance }) {
  const { t } = useTranslation();
  const isWritable = useRoomStore(selectIsWritable);
  const isConnected = useRoomStore((state) => state.status === 'connected');
  // While disconnected, a failure is only a symptom; the outbox retries it on the next connection.
  const errorCode = isConnected && isWritable ? utterance.errorCode : null;
  const progressLabel = t(isConnected ? 'rooms.feed.sending' : 'rooms.feed.waiting');

  return (
    <Bubble isOwn hasFailed={!!errorCode} style={!errorCode && styles.pending}>
      {utterance.text === null ? (
        <AppText variant="bodyStrong">
          {`${t('rooms.feed.recording')} · ${formatDuration(utterance.durationMs)}`}
        </AppText>
      ) : (
        <AppText variant="heading" language={utterance.sourceLang}>
          {utterance.text}
        </AppText>
      )}
      {errorCode ? (
        <FailureActions utterance={utterance} errorCode={errorCode} />
      ) : (
        <AppText variant="secondary" color={colors.textSecondary}>
          {isWritable ? progressLabel : t('rooms.feed.notSent')}
        </AppText>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  pending: { backgroundColor: withOpacity(colors.primaryDark, 0.4) },
  retry: { marginTop: spacing.xs },
  otherActions: { flexDirection: 'row', justifyContent: 'flex-end', marginBottom: -spacing.sm },
  sendOriginal: { flexGrow: 1, flexShrink: 1 },
});
