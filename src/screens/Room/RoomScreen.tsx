import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { openRoom } from '../../stores/rooms/roomSession';
import { selectIsWritable, selectVisibleRoom, useRoomStore } from '../../stores/rooms/roomStore';
import { FilesButton } from './components/FilesButton';
import { FilesSheet } from './components/FilesSheet';
import { OpenRoom } from './components/OpenRoom';
import { ReadOnlyFooter } from './components/ReadOnlyFooter';
import { RoomFeed } from './components/RoomFeed';
import { RoomOverlays } from './components/RoomOverlays';
import { UnavailableRoom } from './components/UnavailableRoom';
import { UnsentLinesGuard } from './components/UnsentLinesGuard';
import type { RoomOverlay } from './roomOverlay';
import { styles } from './styles/RoomScreen.styles';

export function RoomScreen({ navigation, route }: RootScreenProps<'Room'>) {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const room = useRoomStore(selectVisibleRoom);
  const isWritable = useRoomStore(selectIsWritable);
  const [overlay, setOverlay] = useState<RoomOverlay | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => openRoom(roomId), [roomId, attemptCount]);

  const goBack = () => navigation.popTo('Tabs', { screen: 'Rooms' });

  if (!room) {
    return (
      <Screen isScrollable header={<ScreenHeader title={t('tabs.rooms')} onBack={goBack} />}>
        <UnavailableRoom onRetry={() => setAttemptCount(attemptCount + 1)} onBack={goBack} />
      </Screen>
    );
  }

  const actions = isWritable ? (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('common.more')}
      onPress={() => setOverlay('menu')}
    />
  ) : (
    room.fileCount > 0 && <FilesButton room={room} openOverlay={setOverlay} />
  );
  const subtitle = room.dialect ? t(`dialects.names.${room.dialect}`) : undefined;

  return (
    <Screen
      hasGutter={false}
      header={<ScreenHeader title={room.title} subtitle={subtitle} onBack={goBack} actions={actions} />}
      style={styles.content}
    >
      {isWritable ? (
        <>
          <OpenRoom room={room} openOverlay={setOverlay} />
          <RoomOverlays room={room} overlay={overlay} setOverlay={setOverlay} onLeft={goBack} />
          <UnsentLinesGuard />
        </>
      ) : (
        <>
          <RoomFeed room={room} />
          <ReadOnlyFooter room={room} />
        </>
      )}
      <FilesSheet
        room={room}
        isVisible={overlay === 'files'}
        onClose={() => setOverlay(null)}
        onUpgradeRequired={() => setOverlay('filesUpgrade')}
      />
    </Screen>
  );
}
