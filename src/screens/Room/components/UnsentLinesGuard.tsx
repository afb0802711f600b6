import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { getRoomSession } from '../../../stores/rooms/roomSession';
import { useRoomStore } from '../../../stores/rooms/roomStore';

/** Asks before the screen closes while the user has a draft or unsent lines. */
export function UnsentLinesGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsentLines = useRoomStore((state) => state.pendingUtterances.length > 0 || state.draft !== '');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentLines, ({ data }) => setBlockedAction(data.action));

  function discardAndClose() {
    getRoomSession()?.outbox.remove(useRoomStore.getState().pendingUtterances.map(({ id }) => id));
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('rooms.leave.unsentTitle')}
      confirmLabel={t('common.discard')}
      onConfirm={discardAndClose}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
