import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Bubble } from '../../../components/Bubble';
import { IconButton } from '../../../components/IconButton';
import { TypingDots } from '../../../components/TypingDots';
import { colors } from '../../../constants/theme';
import { useChatStore } from '../../../stores/chatStore';
import type { ChatRowOf } from '../chatRows';
import { copyMessage } from '../copyMessage';
import { useReadAloud } from '../hooks/useReadAloud';

export function ReplyMessage({ message }: { message: ChatRowOf<'reply'> }) {
  const { t } = useTranslation();
  const { isReading, toggleReading } = useReadAloud(message);

  return (
    <View style={styles.message} testID="reply">
      <Bubble onLongPress={() => copyMessage(message.text)}>
        <AppText language={message.language}>{message.text}</AppText>
      </Bubble>
      <IconButton
        icon={isReading ? 'stop-circle' : 'volume-medium-outline'}
        variant="plain"
        size={38}
        color={isReading ? colors.primaryBright : undefined}
        accessibilityLabel={t(isReading ? 'common.stop' : 'companion.readAloud')}
        onPress={toggleReading}
      />
    </View>
  );
}

/** The only component that renders again for each piece of a reply. */
export function StreamingReply() {
  const { t } = useTranslation();
  const text = useChatStore((state) => state.replyText);
  return (
    <Bubble testID="streaming-reply">
      {text === '' ? <TypingDots accessibilityLabel={t('companion.typing')} /> : <AppText>{text}</AppText>}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'flex-end' },
});
