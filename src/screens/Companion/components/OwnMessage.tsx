import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Bubble } from '../../../components/Bubble';
import { Button } from '../../../components/Button';
import { colors, spacing } from '../../../constants/theme';
import { retryMessage, useChatStore } from '../../../stores/chatStore';
import type { ChatRowOf } from '../chatRows';
import { copyMessage } from '../copyMessage';
import { MessagePhoto } from './MessagePhoto';

export function OwnMessage({ message }: { message: ChatRowOf<'own'> }) {
  const { t } = useTranslation();
  const isReplying = useChatStore((state) => state.activeMessageId !== null);

  return (
    <View style={styles.message}>
      {message.imageUri && <MessagePhoto uri={message.imageUri} />}
      {message.text !== '' && (
        <Bubble isOwn hasFailed={message.isUnanswered} onLongPress={() => copyMessage(message.text)}>
          <AppText language={message.language}>{message.text}</AppText>
        </Bubble>
      )}
      {message.isUnanswered && (
        <Button
          label={t('companion.notAnswered')}
          icon="refresh"
          variant="ghost"
          size="small"
          color={colors.danger}
          isDisabled={isReplying}
          onPress={() => retryMessage(message.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: spacing.xs },
});
