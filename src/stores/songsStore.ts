import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { getErrorCode } from '../api/ApiError';
import { createSong, deleteSong, getSong, listSongs, retrySong, type SongResponse } from '../api/generated';
import type { LanguageCode } from '../constants/languages';
import { refreshMessages } from './chatStore';
import { createPersistedStore } from './createPersistedStore';
import { getCurrentUserId, registerUserStore } from './userStores';

export const MAX_LYRICS_LENGTH = 2_000;
export const SONG_STYLES = ['pop', 'ballad', 'trot', 'rock', 'hiphop', 'acoustic'] as const;
export const POLL_INTERVAL_MS = 2_000;

export type SongStyle = SongResponse['style'];

interface SongDraft {
  /** Changes with every edit, so that only a retry of the same draft is recognized as a duplicate. */
  id: string | null;
  lyrics: string;
  style: SongStyle;
}

interface SongsState {
  /** Newest first; null until loaded. */
  songs: SongResponse[] | null;
  loadErrorCode: string | null;
}

const INITIAL_STATE: SongsState = { songs: null, loadErrorCode: null };

export const useSongsStore = create<SongsState>(() => INITIAL_STATE);

export const useSongDraftStore = createPersistedStore<SongDraft>({
  name: 'songDraft',
  version: 1,
  schema: z.object({ id: z.string().nullable(), lyrics: z.string(), style: z.enum(SONG_STYLES) }),
  initialState: { id: null, lyrics: '', style: 'pop' },
});

let pollTimer: ReturnType<typeof setTimeout> | undefined;

function getSongs(): SongResponse[] {
  return useSongsStore.getState().songs ?? [];
}

function countReadySongs(songs: SongResponse[]): number {
  return songs.filter(({ state }) => state === 'ready').length;
}

function setSongs(userId: string | null, songs: SongResponse[]): void {
  if (userId !== getCurrentUserId()) return;
  // The server posts each finished song to the chat.
  if (countReadySongs(songs) > countReadySongs(getSongs())) void refreshMessages();
  useSongsStore.setState({ songs, loadErrorCode: null });
  clearTimeout(pollTimer);
  if (songs.some(({ state }) => state === 'pending')) {
    pollTimer = setTimeout(() => void pollPendingSongs(), POLL_INTERVAL_MS);
  }
}

function replaceSong(songs: SongResponse[], song: SongResponse): SongResponse[] {
  return songs.map((candidate) => (candidate.id === song.id ? song : candidate));
}

async function pollPendingSongs(): Promise<void> {
  const userId = getCurrentUserId();
  for (const { id } of getSongs().filter(({ state }) => state === 'pending')) {
    try {
      const { data: song } = await getSong({ path: { song_id: id } });
      setSongs(userId, replaceSong(getSongs(), song));
    } catch (error) {
      const wasDeleted = getErrorCode(error) === 'not_found';
      setSongs(userId, wasDeleted ? getSongs().filter((song) => song.id !== id) : getSongs());
    }
  }
}

/** Loads the songs with fresh audio URLs, and polls each pending one until it is ready or has failed. */
export async function refreshSongs(): Promise<void> {
  const userId = getCurrentUserId();
  useSongsStore.setState({ loadErrorCode: null });
  try {
    setSongs(userId, (await listSongs()).data);
  } catch (error) {
    useSongsStore.setState({ loadErrorCode: getErrorCode(error) });
  }
}

export function updateSongDraft(change: Partial<Omit<SongDraft, 'id'>>): void {
  useSongDraftStore.setState({ ...change, id: randomUUID() });
}

/** Returns the id of the pending song. The draft is cleared only after the server has accepted it. */
export async function submitSongDraft(language: LanguageCode): Promise<string> {
  const userId = getCurrentUserId();
  const { id, lyrics, style } = useSongDraftStore.getState();
  const { data: song } = await createSong({ body: { id: id ?? undefined, lyrics, style, language } });
  setSongs(userId, [song, ...getSongs().filter((candidate) => candidate.id !== song.id)]);
  updateSongDraft({ lyrics: '' });
  return song.id;
}

export async function retryFailedSong(songId: string): Promise<void> {
  const userId = getCurrentUserId();
  const { data: song } = await retrySong({ path: { song_id: songId } });
  setSongs(userId, replaceSong(getSongs(), song));
}

export async function removeSong(songId: string): Promise<void> {
  const userId = getCurrentUserId();
  await deleteSong({ path: { song_id: songId } });
  setSongs(
    userId,
    getSongs().filter(({ id }) => id !== songId),
  );
}

registerUserStore({
  reset() {
    clearTimeout(pollTimer);
    useSongsStore.setState(INITIAL_STATE, true);
  },
});
