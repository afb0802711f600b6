import { expect, test, type Device } from './support/fixtures';
import { chooseMenuAction, createRoom, getFeed, joinRoom, openRoom, sendUtterance } from './support/rooms';

async function enterCode({ page, t }: Device, text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('rooms.join.code') }).fill(text);
}

async function confirmJoin({ page, t }: Device, name: string): Promise<void> {
  await page.getByRole('textbox', { name: t('rooms.form.name') }).fill(name);
  await page.getByRole('button', { name: t('rooms.join.confirm'), exact: true }).click();
}

function getTalkButton({ page, t }: Device) {
  return page.getByRole('button', { name: t('rooms.talk.hold') });
}

test('the fifth person finds a free room full', { tag: '@acceptance-04' }, async ({ createPerson }) => {
  test.slow();
  const host = await createPerson({ path: '/rooms' });
  await host.page.getByRole('button', { name: host.t('rooms.create') }).click();
  await host.page.getByRole('textbox', { name: host.t('rooms.form.title') }).fill('Block three');
  await host.page.getByRole('textbox', { name: host.t('rooms.form.name') }).fill('Minsu');
  await host.page.getByRole('button', { name: host.t('common.create'), exact: true }).click();
  const code = await host.page.getByText(/^[A-HJ-NP-Z2-9]{6}$/).innerText();

  for (const name of ['Nok', 'Bikash', 'Linh']) {
    const member = await createPerson({ path: '/rooms' });
    await enterCode(member, code);
    await confirmJoin(member, name);
    await expect(getTalkButton(member)).toBeVisible();
    await expect(host.page.getByText(name, { exact: true })).toBeVisible();
  }

  const fifth = await createPerson({ language: 'en', path: '/rooms' });
  await enterCode(fifth, code);
  await confirmJoin(fifth, 'Aziz');
  await expect(fifth.page.getByRole('heading', { name: 'Room is full' })).toBeVisible();
  await expect(fifth.page.getByText(fifth.t('rooms.upgrade.memberMessage'))).toBeVisible();
  await expect(fifth.page.getByRole('button', { name: fifth.t('rooms.upgrade.action') })).toBeHidden();

  await host.page.getByRole('button', { name: host.t('rooms.full.makeSpace') }).click();
  await expect(host.page.getByRole('button', { name: host.t('rooms.upgrade.action') })).toBeVisible();
});

test('a link takes a new visitor through onboarding into the room', async ({
  createAccount,
  createDevice,
}) => {
  const room = await createRoom(await createAccount());
  const visitor = await createDevice({ path: `/join/${room.code}` });
  await visitor.page.getByRole('button', { name: visitor.t('common.continue') }).click();
  await visitor.page.getByRole('button', { name: visitor.t('onboarding.accept') }).click();
  await confirmJoin(visitor, 'Nok');
  await expect(getTalkButton(visitor)).toBeVisible();
});

test('a pasted link joins, and the name is remembered', async ({ createAccount, createPerson }) => {
  const host = await createAccount();
  const [firstRoom, secondRoom] = [await createRoom(host), await createRoom(host)];
  const member = await createPerson({ path: '/rooms' });
  await enterCode(member, `https://maju.example/join/${firstRoom.code}`);
  await confirmJoin(member, 'Nok');
  await expect(getTalkButton(member)).toBeVisible();

  await member.page.goto(`/join/${secondRoom.code.toLowerCase()}`);
  await expect(member.page.getByRole('textbox', { name: member.t('rooms.form.name') })).toHaveValue('Nok');
});

test('a kick removes the member and replaces the code', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const member = await createPerson({ path: null });
  const room = await createRoom(host);
  await joinRoom(member, room, 'Nok', 'th');
  await openRoom(host, room);
  await openRoom(member, room);

  await chooseMenuAction(host, host.t('rooms.people.title'));
  await host.page.getByRole('button', { name: host.t('rooms.people.kick', { name: 'Nok' }) }).click();
  await host.page.getByRole('button', { name: host.t('common.remove'), exact: true }).click();

  await expect(member.page.getByText(member.t('errors.room_kicked'))).toBeVisible();
  await expect(host.page.getByText(/^[A-HJ-NP-Z2-9]{6}$/)).not.toHaveText(room.code);
});

test('a member who leaves finds the room under Recent', async ({ createAccount, createPerson }) => {
  const room = await createRoom(await createAccount());
  const member = await createPerson({ path: null });
  const { page, t } = member;
  await joinRoom(member, room, 'Nok', 'th');
  await openRoom(member, room);
  await chooseMenuAction(member, t('rooms.leave.action'));
  await page.getByRole('button', { name: t('rooms.leave.confirm'), exact: true }).click();
  await expect(page.getByRole('button', { name: room.title })).toContainText(t('rooms.status.left'));
});

test('an ended room is read-only and becomes a note of the host', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const member = await createPerson({ path: null });
  const room = await createRoom(host, { language: 'en' });
  await joinRoom(member, room, 'Nok', 'th');
  await sendUtterance(member, room, 'th', 'สวัสดี', { en: 'Hello' });
  await openRoom(host, room);
  await openRoom(member, room);

  await chooseMenuAction(host, host.t('rooms.end.action'));
  await host.page.getByRole('button', { name: host.t('rooms.end.confirm'), exact: true }).click();

  await expect(member.page.getByText(member.t('rooms.status.ended'))).toBeVisible();
  await expect(getFeed(member)).toContainText('สวัสดี');
  await expect(getTalkButton(member)).toBeHidden();
  await host.page.getByRole('button', { name: host.t('rooms.status.endedHost') }).click();
  await expect(host.page).toHaveURL(/notes$/);
  await expect(host.page.getByRole('button', { name: room.title })).toBeVisible();
});
