import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../services/feedback/toasts';
import { subscribeToRoomMessages } from '../../../stores/rooms/roomSession';
import { useRoomStore } from '../../../stores/rooms/roomStore';
import { getCurrentUserId } from '../../../stores/userStores';
import type { OpenOverlay } from '../roomOverlay';

/** Shows a toast when another participant shares a file. */
export function useFileAnnouncements(openOverlay: OpenOverlay): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      subscribeToRoomMessages((message) => {
        if (message.type !== 'file' || message.userId === getCurrentUserId()) {
          return;
        }
        const participants = useRoomStore.getState().room?.participants;
        const name = participants?.find(({ userId }) => userId === message.userId)?.displayName;
        showToast({
          message: t('rooms.files.shared', { name: name ?? t('rooms.feed.unknownSpeaker') }),
          action: { label: t('rooms.files.open'), onPress: () => openOverlay('files') },
        });
      }),
    [openOverlay, t],
  );
}
