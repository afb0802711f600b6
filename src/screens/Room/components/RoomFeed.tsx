import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RoomResponse, RoomUtterance } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../constants/theme';
import type { PendingUtterance } from '../../../services/rooms/UtteranceOutbox';
import { selectOwnLanguage, useRoomStore } from '../../../stores/rooms/roomStore';
import { ROOM_TYPE_APPEARANCES } from '../../Rooms/roomTypes';
import { PendingUtteranceRow } from './PendingUtteranceRow';
import { UtteranceRow } from './UtteranceRow';

type FeedItem = RoomUtterance | PendingUtterance;

// The feed follows new lines unless the reader has scrolled up by this fraction of its height.
const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

function isRelayed(item: FeedItem | undefined): item is RoomUtterance {
  return item !== undefined && 'speakerId' in item;
}

function hasSameSpeaker(utterance: RoomUtterance, previous: FeedItem | undefined): boolean {
  return (
    isRelayed(previous) &&
    previous.speakerId === utterance.speakerId &&
    previous.sourceLang === utterance.sourceLang
  );
}

function EmptyFeed({ room, onInvite }: RoomFeedProps) {
  const { t } = useTranslation();
  const { icon, color } = ROOM_TYPE_APPEARANCES[room.type];
  const needsInvitation = !!onInvite && room.code !== null && room.participants.length === 1;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
      <EmptyState
        icon={icon}
        color={color}
        title={t(needsInvitation ? 'rooms.feed.aloneTitle' : 'rooms.feed.emptyTitle')}
        message={room.state === 'open' ? t('rooms.feed.emptyMessage') : undefined}
        action={
          needsInvitation ? { label: t('rooms.invite.title'), icon: 'qr-code', onPress: onInvite } : undefined
        }
      />
    </ScrollView>
  );
}

interface RoomFeedProps {
  room: RoomResponse;
  onInvite?: () => void;
}

export function RoomFeed(props: RoomFeedProps) {
  const { t } = useTranslation();
  const utterances = useRoomStore((state) => state.utterances);
  const pendingUtterances = useRoomStore((state) => state.pendingUtterances);
  const language = useRoomStore(selectOwnLanguage);
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const items = useMemo(() => [...utterances, ...pendingUtterances], [utterances, pendingUtterances]);
  const newestPendingId = pendingUtterances.at(-1)?.id;

  useEffect(() => {
    if (newestPendingId) {
      listRef.current?.scrollToEnd();
    }
  }, [newestPendingId]);

  if (items.length === 0) {
    return <EmptyFeed {...props} />;
  }
  return (
    <FlashList
      ref={listRef}
      role="log"
      accessibilityLabel={t('rooms.feed.title')}
      tabIndex={0}
      data={items}
      extraData={language}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {isRelayed(item) ? (
            <UtteranceRow
              utterance={item}
              language={language}
              isContinuation={hasSameSpeaker(item, items[index - 1])}
            />
          ) : (
            <PendingUtteranceRow utterance={item} />
          )}
        </View>
      )}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
