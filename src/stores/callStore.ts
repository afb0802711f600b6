import { create } from 'zustand';

import { playbackQueue } from '../services/audio';
import { CallSession, type CallSessionOptions, INITIAL_CALL_STATE } from '../services/calls/CallSession';
import { subscribeToMicrophoneRelease, useRoomMicrophoneStore } from './rooms/roomMicrophoneStore';

export const useCallStore = create(() => INITIAL_CALL_STATE);

export interface ActiveCall {
  session: CallSession;
  started: Promise<void>;
  leave: () => void;
}

/** Joins the open room's call. The room keeps translating and speaking beside it. */
export function joinCall(options: Omit<CallSessionOptions, 'onChange'>): ActiveCall {
  const session = new CallSession({ ...options, onChange: useCallStore.setState });
  const subscriptions = [
    playbackQueue.subscribe(() => session.setVoicesLowered(playbackQueue.getActive() !== null)),
    useRoomMicrophoneStore.subscribe(({ mode }, previous) => {
      if (mode !== null && previous.mode === null) void session.yieldMicrophone();
    }),
    // A recorder that is still opening would change the audio session after its restoration.
    subscribeToMicrophoneRelease(() => {
      if (useRoomMicrophoneStore.getState().mode === null) void session.reclaimMicrophone();
    }),
  ];
  return {
    session,
    started: session.start(),
    leave() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      session.end();
      useCallStore.setState(INITIAL_CALL_STATE);
    },
  };
}
