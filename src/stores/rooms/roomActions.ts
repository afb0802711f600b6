/** Commands on the open room. Each result arrives through the socket; a failure rejects with ApiError. */
import * as api from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';
import { useRoomPreferencesStore } from './roomPreferencesStore';

export async function changeLanguage(roomId: string, language: LanguageCode): Promise<void> {
  await api.updateParticipant({ path: { room_id: roomId }, body: { language } });
  useRoomPreferencesStore.setState({ language });
}

export async function changeCapacity(roomId: string, capacity: number): Promise<void> {
  await api.updateRoom({ path: { room_id: roomId }, body: { capacity } });
}

export async function kickParticipant(roomId: string, userId: string): Promise<void> {
  await api.kickParticipant({ path: { room_id: roomId, user_id: userId } });
}

export async function leaveRoom(roomId: string): Promise<void> {
  await api.leaveRoom({ path: { room_id: roomId } });
}

export async function endRoom(roomId: string): Promise<void> {
  await api.endRoom({ path: { room_id: roomId } });
}
