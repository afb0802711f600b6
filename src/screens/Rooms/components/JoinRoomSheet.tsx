import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/ApiError';
import type { RoomPreview } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FlagStack } from '../../../components/FlagStack';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { joinRoom } from '../../../stores/rooms/roomListStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useParticipantForm } from '../hooks/useParticipantForm';
import { ROOM_TYPE_APPEARANCES } from '../roomTypes';
import { ParticipantFields } from './ParticipantFields';
import { RoomFullState } from './RoomFullState';

interface JoinRoomSheetProps {
  code: string;
  /** The sheet is visible while this is set. */
  preview: RoomPreview | undefined;
  onClose: () => void;
  onJoined: (roomId: string) => void;
}

export function JoinRoomSheet({ code, preview, onClose, onJoined }: JoinRoomSheetProps) {
  const { t } = useTranslation();
  const form = useParticipantForm();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const { isRunning, runAction } = useAsyncAction((error) => setErrorCode(getErrorCode(error)));
  // The last room stays on screen while the sheet slides out.
  const [room, setRoom] = useState(preview);
  if (preview && preview !== room) {
    setRoom(preview);
    setErrorCode(null);
  }

  function closeSheet() {
    form.resetForm();
    onClose();
  }

  function submitForm() {
    const participant = form.validateForm();
    if (participant && !isRunning) {
      void runAction(async () => {
        const roomId = await joinRoom({ code, ...participant });
        closeSheet();
        onJoined(roomId);
      });
    }
  }

  if (!room) {
    return null;
  }
  const isFull = errorCode === 'room_full';
  const { icon, color } = ROOM_TYPE_APPEARANCES[room.type];
  const buttonLabel = t(isFull ? 'common.retry' : 'rooms.join.confirm');
  return (
    <Sheet
      isVisible={!!preview}
      title={room.title}
      onClose={closeSheet}
      footer={<Button label={buttonLabel} isLoading={isRunning} onPress={submitForm} />}
    >
      {isFull ? (
        <RoomFullState canHostUpgrade={room.hostPlan === 'free'} />
      ) : (
        <>
          <ListRow
            variant="plain"
            icon={icon}
            iconColor={color}
            title={t('rooms.join.hostedBy', { name: room.hostName })}
            subtitle={t(`rooms.types.${room.type}.name`)}
            trailing={<FlagStack languages={room.languages} size={26} />}
          />
          <ParticipantFields form={form} onSubmit={submitForm} />
          {!!errorCode && <Banner tone="error" message={getErrorCodeMessage(errorCode)} />}
        </>
      )}
    </Sheet>
  );
}
