import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type { Page } from '@playwright/test';
import { WebSocket } from 'ws';

import type {
  RoomClientMessage,
  RoomCreate,
  RoomResponse,
  RoomServerMessage,
  SendUtteranceMessage,
} from '../../src/api/generated';
import type { LanguageCode } from '../../src/constants/languages';
import { API_URL } from './addresses';
import { expect, type Account, type Device } from './fixtures';

export type HostedRoom = RoomResponse & { code: string };

export async function createRoom({ api }: Account, fields: Partial<RoomCreate> = {}): Promise<HostedRoom> {
  const data = {
    title: 'Morning safety meeting',
    type: 'group',
    displayName: '민수',
    language: 'ko',
    ...fields,
  };
  const response = await api.post('/rooms', { data });
  await expect(response).toBeOK();
  return response.json();
}

export async function joinRoom(
  { api }: Account,
  room: HostedRoom,
  displayName: string,
  language: LanguageCode,
) {
  await expect(await api.post('/rooms/join', { data: { code: room.code, displayName, language } })).toBeOK();
}

/** Opens a room that the person has joined, and waits until it is connected. */
export async function openRoom({ page, t }: Device, room: RoomResponse): Promise<void> {
  await page.goto(`/rooms/${room.id}`);
  await expect(page.getByRole('button', { name: t('common.more'), exact: true })).toBeVisible();
}

export async function chooseMenuAction({ page, t }: Device, label: string): Promise<void> {
  await page.getByRole('button', { name: t('common.more'), exact: true }).click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
}

export async function typeMessage({ page, t }: Device, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: t('rooms.talk.message') });
  if (!(await input.isVisible())) {
    await page.getByRole('button', { name: t('rooms.talk.type') }).click();
  }
  await input.fill(text);
  await input.press('Enter');
}

export function getFeed({ page, t }: Device) {
  return page.getByRole('log', { name: t('rooms.feed.title') });
}

/** Returns a list that receives the text of each speech request of `page`. */
export function recordSpeechRequests(page: Page): string[] {
  const texts: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/tts') && request.method() === 'POST') {
      texts.push(request.postDataJSON().text);
    }
  });
  return texts;
}

/** Sends `message` as a participant without a page, and waits until the server has relayed it. */
export async function sendRoomMessage(
  { credentials }: Account,
  room: RoomResponse,
  message: RoomClientMessage,
) {
  const url = `${API_URL.replace('http', 'ws')}/rooms/${room.id}/socket`;
  const socket = new WebSocket(url, ['maju.v1', credentials.token]);
  socket.on('message', (frame) => {
    const { type }: RoomServerMessage = JSON.parse(String(frame));
    if (type === 'ready') {
      socket.send(JSON.stringify(message));
    } else if (type === message.type) {
      socket.close();
    }
  });
  await once(socket, 'close');
}

export function sendUtterance(
  account: Account,
  room: RoomResponse,
  sourceLang: LanguageCode,
  text: string,
  translations: SendUtteranceMessage['translations'] = {},
): Promise<void> {
  const utterance = { id: randomUUID(), sourceLang, text, translations, durationMs: 2_000 };
  return sendRoomMessage(account, room, { type: 'utterance', ...utterance });
}

/** Picks a file in the open files sheet. */
export async function shareFile({ page, t }: Device, name: string, buffer: Buffer): Promise<void> {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('rooms.files.share') }).click();
  await (await fileChooserEvent).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
