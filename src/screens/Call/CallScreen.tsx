import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../api/generated';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { gradients } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import type { CallKind } from '../../services/calls/types';
import { useCallStore } from '../../stores/callStore';
import { selectIsWritable, useRoomStore } from '../../stores/rooms/roomStore';
import { ActiveCall } from './components/ActiveCall';

function CallHeader({ room, onBack }: { room: RoomResponse; onBack: () => void }) {
  const { t } = useTranslation();
  const status = useCallStore((state) => state.status);
  const kindName = t(room.callState === 'video' ? 'calls.videoMeeting' : 'calls.voiceCall');
  const subtitle = status === 'connected' ? kindName : t(`calls.status.${status}`);
  return <ScreenHeader title={room.title} subtitle={subtitle} onBack={onBack} />;
}

export function CallScreen({ navigation, route }: RootScreenProps<'Call'>) {
  const { roomId } = route.params;
  const room = useRoomStore((state) =>
    selectIsWritable(state) && state.room?.id === roomId ? state.room : null,
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const kind: CallKind = route.params.kind === 'video' && room?.hostPlan === 'plus' ? 'video' : 'voice';
  const returnToRoom = () => navigation.popTo('Room', { roomId });

  // After a kick or the room's end, and when a link opens this screen without its room.
  const isRoomClosed = room === null;
  useEffect(() => {
    if (isRoomClosed) navigation.popTo('Room', { roomId });
  }, [isRoomClosed, navigation, roomId]);

  return (
    <Screen gradient={gradients.ownHalf} header={room && <CallHeader room={room} onBack={returnToRoom} />}>
      {room && (
        <ActiveCall
          key={attemptCount}
          room={room}
          kind={kind}
          onRetry={() => setAttemptCount(attemptCount + 1)}
          onLeave={returnToRoom}
        />
      )}
    </Screen>
  );
}
