import { create } from 'zustand';

import type {
  ParticipantResponse,
  RoomResponse,
  RoomServerMessage,
  RoomUtterance,
} from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';
import type { ConnectionStatus } from '../../services/rooms/RoomConnection';
import type { PendingUtterance } from '../../services/rooms/UtteranceOutbox';
import { usePreferencesStore } from '../preferencesStore';
import { getCurrentUserId } from '../userStores';
import { useRoomPreferencesStore } from './roomPreferencesStore';

/** The room that is on screen. roomSession.ts opens and closes it. */
export interface RoomState {
  /** Null until the server has sent the room. */
  room: RoomResponse | null;
  status: ConnectionStatus;
  /** Why the server closed the socket for good, such as "room_ended" or "room_kicked". */
  refusalCode: string | null;
  utterances: RoomUtterance[];
  pendingUtterances: PendingUtterance[];
  /** The text in the composer. */
  draft: string;
  speakingUserIds: string[];
  /** Someone could not join because the room is full. */
  hasRefusedJoin: boolean;
}

export const initialRoomState: RoomState = {
  room: null,
  status: 'connecting',
  refusalCode: null,
  utterances: [],
  pendingUtterances: [],
  draft: '',
  speakingUserIds: [],
  hasRefusedJoin: false,
};

export const useRoomStore = create(() => initialRoomState);

function selectOwnParticipant({ room }: RoomState): ParticipantResponse | undefined {
  return room?.participants.find(({ userId }) => userId === getCurrentUserId());
}

/** A member who has left is not listed, and reads the room in the language that they last used. */
export function selectOwnLanguage(state: RoomState): LanguageCode {
  return (
    selectOwnParticipant(state)?.language ??
    useRoomPreferencesStore.getState().language ??
    usePreferencesStore.getState().interfaceLanguage
  );
}

export function selectIsHost({ room }: RoomState): boolean {
  return room !== null && room.hostId === getCurrentUserId();
}

export function selectIsWritable(state: RoomState): boolean {
  return state.room?.state === 'open' && state.refusalCode === null && !!selectOwnParticipant(state);
}

/** The room shows once its backlog has arrived. An ended or left room stays; any other refusal hides it. */
export function selectVisibleRoom({ room, status, refusalCode }: RoomState): RoomResponse | null {
  const isReadable = refusalCode === null || refusalCode === 'room_ended' || refusalCode === 'room_left';
  return isReadable && status !== 'connecting' ? room : null;
}

export function setDraft(draft: string): void {
  useRoomStore.setState({ draft });
}

export function dismissRefusedJoin(): void {
  useRoomStore.setState({ hasRefusedJoin: false });
}

/** Returns the changes that `message` makes to `state`. */
export function reduceRoomMessage(state: RoomState, message: RoomServerMessage): Partial<RoomState> {
  const listOtherSpeakers = (userId: string | null) => state.speakingUserIds.filter((id) => id !== userId);
  switch (message.type) {
    case 'participants': {
      const { room } = message;
      return { room, hasRefusedJoin: state.hasRefusedJoin && room.participants.length >= room.capacity };
    }
    case 'backlog':
      return { utterances: [...state.utterances, ...message.utterances] };
    case 'utterance':
      return { utterances: [...state.utterances, message.utterance] };
    case 'ready':
      // A speechEnd that was sent during the disconnection is not replayed.
      return { speakingUserIds: [] };
    case 'speechStart':
      return message.userId
        ? { speakingUserIds: [...listOtherSpeakers(message.userId), message.userId] }
        : {};
    case 'speechEnd':
    case 'leave':
    case 'kick':
      return { speakingUserIds: listOtherSpeakers(message.userId) };
    case 'joinRefused':
      return { hasRefusedJoin: true };
    default:
      return {};
  }
}
