import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { OfflineState } from '../../../components/OfflineState';
import { colors } from '../../../constants/theme';
import { useRoomStore } from '../../../stores/rooms/roomStore';
import { RoomFullState } from '../../Rooms/components/RoomFullState';

/** Stands in for a room that has not loaded, or that the server refuses to show. */
export function UnavailableRoom({ onRetry, onBack }: { onRetry: () => void; onBack: () => void }) {
  const { t } = useTranslation();
  const status = useRoomStore((state) => state.status);
  const refusalCode = useRoomStore((state) => state.refusalCode);

  if (refusalCode === null) {
    return status === 'reconnecting' ? <OfflineState onRetry={onRetry} /> : <LoadingState />;
  }
  if (refusalCode === 'room_full') {
    return (
      <>
        <RoomFullState />
        <Button label={t('common.retry')} onPress={onRetry} />
      </>
    );
  }
  const isKicked = refusalCode === 'room_kicked';
  return (
    <EmptyState
      icon={isKicked ? 'person-remove' : 'help-circle'}
      color={colors.amber}
      title={t(isKicked ? 'errors.room_kicked' : 'errors.not_found')}
      action={{ label: t('rooms.status.backToRooms'), onPress: onBack }}
    />
  );
}
