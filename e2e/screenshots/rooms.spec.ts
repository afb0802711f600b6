import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { createRoom, joinRoom } from '../support/rooms';
import { captureScene } from '../support/scenes';

test('rooms tab without rooms', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: null });
  await page.route('**/rooms', (route) => (route.request().isNavigationRequest() ? route.continue() : null));
  await page.goto('/rooms');
  await expect(page.getByRole('button', { name: t('rooms.create') })).toBeVisible();
  await captureScene(page, 'rooms-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText(t('rooms.list.emptyTitle'))).toBeVisible();
  await captureScene(page, 'rooms-empty');

  await page.getByRole('textbox', { name: t('rooms.join.code') }).fill('AAAAAA');
  await expect(page.getByText(t('errors.room_code_unknown'))).toBeVisible();
  await captureScene(page, 'rooms-unknown-code');

  await page.getByRole('button', { name: t('common.clear') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await captureScene(page, 'rooms-offline-empty');
});

test('rooms tab with a server error', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: null });
  await page.route(`${API_URL}/rooms`, (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error', message: 'internal server error' } }),
  );
  await page.goto('/rooms');
  await expect(page.getByText(t('errors.unknown'))).toBeVisible();
  await captureScene(page, 'rooms-error');
});

test('rooms tab with rooms', async ({ createPerson, createAccount }) => {
  const person = await createPerson({ path: null });
  const { page, t, api } = person;
  const practice = await createRoom(person, {
    title: 'Kansai practice',
    type: 'dialect',
    dialect: 'kansai',
    language: 'ja',
  });
  const lecture = await createRoom(person, { title: 'Economics 101', type: 'lecture' });
  await joinRoom(await createAccount(), lecture, 'Sam', 'en');
  await api.post(`/rooms/${practice.id}/end`);
  await api.post(`/rooms/${lecture.id}/end`);
  const meeting = await createRoom(person);
  await joinRoom(await createAccount(), meeting, 'Bikash', 'ne');
  await joinRoom(await createAccount(), meeting, 'Nok', 'th');
  await page.goto('/rooms');
  await expect(page.getByText('Economics 101')).toBeVisible();
  await page.getByRole('textbox', { name: t('rooms.join.code') }).fill('k7m');
  await captureScene(page, 'rooms-list');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await captureScene(page, 'rooms-offline');
});

test('creating a room', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/rooms' });
  await page.getByRole('button', { name: t('rooms.create') }).click();
  await expect(page.getByRole('textbox', { name: t('rooms.form.title') })).toBeInViewport();
  await captureScene(page, 'rooms-create');

  await page.getByRole('radio', { name: t('rooms.types.dialect.name') }).click();
  await page.getByRole('button', { name: t('common.create'), exact: true }).click();
  await expect(page.getByText(t('rooms.form.titleRequired'))).toBeVisible();
  await captureScene(page, 'rooms-create-errors');
});

test('joining a full room', async ({ createPerson, createAccount }) => {
  const host = await createAccount();
  const room = await createRoom(host);
  await joinRoom(await createAccount(), room, 'Bikash', 'ne');
  await host.api.patch(`/rooms/${room.id}`, { data: { capacity: 2 } });
  const { page, t } = await createPerson({ path: `/join/${room.code}` });
  await page.getByRole('textbox', { name: t('rooms.form.name') }).fill('Aziz');
  await captureScene(page, 'rooms-join');

  await page.getByRole('button', { name: t('rooms.join.confirm'), exact: true }).click();
  await expect(page.getByRole('heading', { name: t('rooms.full.title') })).toBeVisible();
  await captureScene(page, 'rooms-full');
});
