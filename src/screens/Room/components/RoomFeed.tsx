import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RoomResponse, RoomUtterance } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../constants/theme';
import { useScrollFollowing } from '../../../hooks/useScrollFollowing';
import type { PendingUtterance } from '../../../services/rooms/UtteranceOutbox';
import { selectOwnLanguage, useRoomStore } from '../../../stores/rooms/roomStore';
import { ROOM_TYPE_APPEARANCES } from '../../Rooms/roomTypes';
import { PendingUtteranceRow } from './PendingUtteranceRow';
import { UtteranceRow } from './UtteranceRow';

type FeedItem = RoomUtterance | PendingUtterance;

const BOTTOM_ALIGNED = { startRenderingFromBottom: true };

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
  const { listRef, isFollowing, resumeFollowing, scrollHandlers } = useScrollFollowing<FeedItem>();
  const items = useMemo(() => [...utterances, ...pendingUtterances], [utterances, pendingUtterances]);
  const newestPendingId = pendingUtterances.at(-1)?.id;

  const showOwnLine = useEffectEvent(resumeFollowing);
  useEffect(() => {
    if (newestPendingId) {
      showOwnLine();
    }
  }, [newestPendingId]);

  if (items.length === 0) {
    return <EmptyFeed {...props} />;
  }
  return (
    <View style={styles.feed}>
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
        maintainVisibleContentPosition={BOTTOM_ALIGNED}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...scrollHandlers}
      />
      {!isFollowing && (
        <Button
          size="small"
          icon="arrow-down"
          label={t('simultaneous.latest')}
          onPress={resumeFollowing}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  latestButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  empty: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
