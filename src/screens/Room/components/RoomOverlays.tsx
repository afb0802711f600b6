import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../../api/generated';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { LANGUAGES } from '../../../constants/languages';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLanguageNotes } from '../../../hooks/useLanguageNotes';
import { changeLanguage, endRoom, leaveRoom } from '../../../stores/rooms/roomActions';
import { selectIsHost, selectOwnLanguage, useRoomStore } from '../../../stores/rooms/roomStore';
import type { RoomOverlay } from '../roomOverlay';
import { InviteSheet } from './InviteSheet';
import { PeopleSheet } from './PeopleSheet';
import { UpgradePrompt } from './UpgradePrompt';

interface RoomOverlaysProps {
  room: RoomResponse;
  overlay: RoomOverlay | null;
  setOverlay: (overlay: RoomOverlay | null) => void;
  onLeft: () => void;
}

/** The overlays of a room in which the user can still act. */
export function RoomOverlays({ room, overlay, setOverlay, onLeft }: RoomOverlaysProps) {
  const { t } = useTranslation();
  const isHost = useRoomStore(selectIsHost);
  const language = useRoomStore(selectOwnLanguage);
  const getNotes = useLanguageNotes();
  const { isRunning, runAction } = useAsyncAction();
  const closeOverlay = () => setOverlay(null);
  const getSheetProps = (name: RoomOverlay) => ({ isVisible: overlay === name, onClose: closeOverlay });

  const hostAction = (action: SheetAction) => (isHost ? [action] : []);
  const menuActions: SheetAction[] = [
    ...hostAction({ label: t('rooms.invite.title'), icon: 'qr-code', onPress: () => setOverlay('invite') }),
    {
      label: t('rooms.people.title'),
      subtitle: t('rooms.list.people', { present: room.participants.length, capacity: room.capacity }),
      icon: 'people',
      onPress: () => setOverlay('people'),
    },
    {
      label: t('rooms.form.language'),
      subtitle: LANGUAGES[language].nativeName,
      icon: 'language',
      onPress: () => setOverlay('language'),
    },
    {
      label: t('rooms.leave.action'),
      icon: 'exit-outline',
      isDestructive: !isHost,
      onPress: () => setOverlay('leave'),
    },
    ...hostAction({
      label: t('rooms.end.action'),
      icon: 'stop-circle',
      isDestructive: true,
      onPress: () => setOverlay('end'),
    }),
  ];

  return (
    <>
      <ActionSheet {...getSheetProps('menu')} title={room.title} actions={menuActions} />
      {!!room.code && <InviteSheet {...getSheetProps('invite')} title={room.title} code={room.code} />}
      <PeopleSheet
        {...getSheetProps('people')}
        room={room}
        onUpgradeRequired={() => setOverlay('capacityUpgrade')}
      />
      <LanguagePickerSheet
        {...getSheetProps('language')}
        title={t('rooms.form.language')}
        selectedLanguage={language}
        getNotes={getNotes}
        onSelect={(selectedLanguage) => runAction(() => changeLanguage(room.id, selectedLanguage))}
      />
      {room.hostPlan === 'free' && (
        <>
          <UpgradePrompt {...getSheetProps('capacityUpgrade')} feature="capacity" />
          <UpgradePrompt {...getSheetProps('filesUpgrade')} feature="files" />
        </>
      )}
      <ConfirmDialog
        isVisible={overlay === 'leave'}
        isDestructive={!isHost}
        isLoading={isRunning}
        icon="exit-outline"
        title={t('rooms.leave.action')}
        message={t(isHost ? 'rooms.leave.hostMessage' : 'rooms.leave.memberMessage')}
        confirmLabel={t('rooms.leave.confirm')}
        onConfirm={() => runAction(() => leaveRoom(room.id).then(onLeft))}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'end'}
        isDestructive
        isLoading={isRunning}
        icon="stop-circle"
        title={t('rooms.end.action')}
        message={t('rooms.end.message')}
        confirmLabel={t('rooms.end.confirm')}
        onConfirm={() => runAction(() => endRoom(room.id).then(closeOverlay))}
        onCancel={closeOverlay}
      />
    </>
  );
}
