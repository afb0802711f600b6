import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ParticipantResponse, RoomResponse } from '../../../api/generated';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Flag } from '../../../components/Flag';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { kickParticipant } from '../../../stores/rooms/roomActions';
import { selectIsHost, useRoomStore } from '../../../stores/rooms/roomStore';
import { getCurrentUserId } from '../../../stores/userStores';
import { CapacityStepper } from './CapacityStepper';

interface PeopleSheetProps {
  room: RoomResponse;
  isVisible: boolean;
  onClose: () => void;
  onUpgradeRequired: () => void;
}

function KickButton({ roomId, participant }: { roomId: string; participant: ParticipantResponse }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isRunning, runAction } = useAsyncAction();
  const label = t('rooms.people.kick', { name: participant.displayName });

  async function confirmKick() {
    await runAction(() => kickParticipant(roomId, participant.userId));
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="person-remove-outline"
        color={colors.danger}
        accessibilityLabel={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={isRunning}
        icon="person-remove"
        title={label}
        message={t('rooms.people.kickMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={confirmKick}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function PeopleSheet({ room, isVisible, onClose, onUpgradeRequired }: PeopleSheetProps) {
  const { t } = useTranslation();
  const isHost = useRoomStore(selectIsHost);

  function describeParticipant({ userId, language, role, isPresent }: ParticipantResponse): string {
    const details = [
      t(`languages.${language}`),
      role === 'host' && t('rooms.people.host'),
      userId === getCurrentUserId() && t('common.you'),
      !isPresent && t('rooms.people.away'),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <Sheet isVisible={isVisible} title={t('rooms.people.title')} onClose={onClose}>
      {isHost && <CapacityStepper room={room} onUpgradeRequired={onUpgradeRequired} />}
      <View>
        {room.participants.map((participant) => (
          <ListRow
            key={participant.userId}
            variant="plain"
            leading={<Flag language={participant.language} size={40} />}
            title={participant.displayName}
            subtitle={describeParticipant(participant)}
            control={
              isHost &&
              participant.role !== 'host' && <KickButton roomId={room.id} participant={participant} />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
