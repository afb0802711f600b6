/** The sheets and dialogs of the room screen. One is open at a time. */
export type RoomOverlay =
  'menu' | 'invite' | 'people' | 'language' | 'files' | 'leave' | 'end' | 'capacityUpgrade' | 'filesUpgrade';

export type OpenOverlay = (overlay: RoomOverlay) => void;
