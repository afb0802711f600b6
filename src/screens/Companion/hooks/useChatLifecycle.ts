import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { playbackQueue } from '../../../services/audio';
import { refreshMessages } from '../../../stores/chatStore';
import { subscribeToReconnection } from '../../../stores/connectivityStore';
import { flushExtraction, scheduleExtraction } from '../../../stores/memoryExtraction';
import { refreshSongs } from '../../../stores/songsStore';
import { READ_ALOUD_GROUP_ID } from './useReadAloud';

function enterChat(): void {
  void refreshMessages();
  void refreshSongs();
  // Covers the messages that were sent just before the app was last closed.
  scheduleExtraction();
}

/** Refreshes the chat whenever it comes into view, and extracts memories whenever it is left. */
export function useChatLifecycle(): void {
  useFocusEffect(
    useCallback(() => {
      enterChat();
      const unsubscribe = subscribeToReconnection(enterChat);
      const subscription = AppState.addEventListener('change', (state) =>
        state === 'active' ? enterChat() : flushExtraction(),
      );
      return () => {
        unsubscribe();
        subscription.remove();
        flushExtraction();
        playbackQueue.stop(READ_ALOUD_GROUP_ID);
      };
    }, []),
  );
}
