import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { RoomSummary } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSeparator, listStyles } from '../../components/ListSeparator';
import { LoadingState } from '../../components/LoadingState';
import { OfflineState } from '../../components/OfflineState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import type { TabScreenProps } from '../../navigation/types';
import { subscribeToReconnection, useConnectivityStore } from '../../stores/connectivityStore';
import { loadMoreRooms, refreshRooms, useRoomListStore } from '../../stores/rooms/roomListStore';
import { CreateRoomSheet } from './components/CreateRoomSheet';
import { JoinCard } from './components/JoinCard';
import { JoinRoomSheet } from './components/JoinRoomSheet';
import { RoomRow } from './components/RoomRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCodeLookup } from './hooks/useCodeLookup';
import { styles } from './styles/RoomsScreen.styles';

type Row = 'open' | 'recent' | RoomSummary;

function groupRooms(rooms: RoomSummary[]): Row[] {
  const openRooms = rooms.filter((room) => room.state === 'open' && !room.hasLeft);
  const recentRooms = rooms.filter((room) => !openRooms.includes(room));
  const sections: Row[][] = [
    ['open', ...openRooms],
    ['recent', ...recentRooms],
  ];
  return sections.filter((section) => section.length > 1).flat();
}

export function RoomsScreen({ navigation, route }: TabScreenProps<'Rooms'>) {
  const { t } = useTranslation();
  const { rooms, errorCode } = useRoomListStore();
  const isOffline = !useConnectivityStore((state) => state.isOnline) || errorCode === 'network';
  const [isCreating, setIsCreating] = useState(false);
  const refresh = useAsyncAction();
  const lookup = useCodeLookup();
  const { enterCode, preview } = lookup;
  const linkedCode = route.params?.code;

  useFocusEffect(
    useCallback(() => {
      void refreshRooms();
      return subscribeToReconnection(refreshRooms);
    }, []),
  );

  useEffect(() => {
    if (linkedCode) {
      navigation.setParams({ code: undefined });
      void enterCode(linkedCode);
    }
  }, [linkedCode, enterCode, navigation]);

  useEffect(() => {
    if (preview) {
      Keyboard.dismiss();
    }
  }, [preview]);

  const openRoom = (roomId: string) => navigation.navigate('Room', { roomId });

  function renderListState() {
    if (isOffline) {
      return <OfflineState onRetry={refreshRooms} />;
    }
    if (errorCode) {
      return <ErrorState message={getErrorCodeMessage(errorCode)} onRetry={refreshRooms} />;
    }
    if (!rooms) {
      return <LoadingState />;
    }
    return (
      <EmptyState icon="people" title={t('rooms.list.emptyTitle')} message={t('rooms.list.emptyMessage')} />
    );
  }

  const header = (
    <View style={styles.listHeader}>
      {!!rooms?.length && (isOffline || !!errorCode) && (
        <Banner
          tone="warning"
          icon={isOffline ? 'cloud-offline' : undefined}
          message={isOffline ? t('common.noConnection') : getErrorCodeMessage(errorCode ?? 'unknown')}
          action={{ label: t('common.retry'), onPress: refreshRooms }}
        />
      )}
      <JoinCard {...lookup} />
      <Button label={t('rooms.create')} icon="add" variant="secondary" onPress={() => setIsCreating(true)} />
    </View>
  );

  return (
    <Screen edges={['top']} hasGutter={false} header={<ScreenHeader title={t('tabs.rooms')} />}>
      <FlashList
        data={groupRooms(rooms ?? [])}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionLabel>{t(`rooms.list.${row}`)}</SectionLabel>
          ) : (
            <RoomRow room={row} onPress={() => openRoom(row.id)} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.listState}>{renderListState()}</View>}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={listStyles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMoreRooms}
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.runAction(refreshRooms)}
      />
      <CreateRoomSheet isVisible={isCreating} onClose={() => setIsCreating(false)} onCreated={openRoom} />
      <JoinRoomSheet code={lookup.code} preview={preview} onClose={() => enterCode('')} onJoined={openRoom} />
    </Screen>
  );
}
