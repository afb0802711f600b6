import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RequestState } from '../../../components/RequestState';
import { colors, spacing } from '../../../constants/theme';
import { useDrawDistance } from '../../../hooks/useDrawDistance';
import { loadOlderMessages, refreshMessages, useChatStore } from '../../../stores/chatStore';
import { useRecords } from '../../../stores/syncStore';
import { buildChatRows, type ChatRow } from '../chatRows';
import { ChatWelcome } from './ChatWelcome';
import { DayLabel } from './DayLabel';
import { OwnMessage } from './OwnMessage';
import { RememberedNotice } from './RememberedNotice';
import { ReplyMessage, StreamingReply } from './ReplyMessage';
import { SongMessage } from './SongMessage';

/** The list follows new content while the reader is within this fraction of a screen from its end. */
const ANCHOR_TO_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };

function renderRow(row: ChatRow) {
  switch (row.type) {
    case 'day':
      return <DayLabel date={row.date} />;
    case 'own':
      return <OwnMessage message={row} />;
    case 'reply':
      return <ReplyMessage message={row} />;
    case 'song':
      return <SongMessage message={row} />;
    case 'memory':
      return <RememberedNotice memory={row.memory} />;
    case 'typing':
      return <StreamingReply />;
  }
}

function renderItem({ item }: { item: ChatRow }) {
  return <View style={styles.row}>{renderRow(item)}</View>;
}

export function ChatHistory() {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const messages = useChatStore((state) => state.messages);
  const outgoingMessages = useChatStore((state) => state.outgoingMessages);
  const activeMessageId = useChatStore((state) => state.activeMessageId);
  const hasLoaded = useChatStore((state) => state.hasLoaded);
  const hasOlder = useChatStore((state) => state.hasOlder);
  const loadErrorCode = useChatStore((state) => state.loadErrorCode);
  const memories = useRecords('memories');
  const rows = useMemo(
    () => buildChatRows({ messages, outgoingMessages, activeMessageId, memories: memories ?? [] }),
    [messages, outgoingMessages, activeMessageId, memories],
  );
  const drawDistance = useDrawDistance(rows.length > 0);

  useEffect(() => {
    if (activeMessageId !== null) listRef.current?.scrollToEnd();
  }, [activeMessageId]);

  if (rows.length === 0) {
    return hasLoaded ? <ChatWelcome /> : <RequestState errorCode={loadErrorCode} onRetry={refreshMessages} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={drawDistance}
      renderItem={renderItem}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={ANCHOR_TO_END}
      onStartReached={loadOlderMessages}
      ListHeaderComponent={
        hasOlder ? (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.primary}
            style={styles.row}
          />
        ) : null
      }
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
