import { readFile } from 'node:fs/promises';

import { buyPlus } from './support/calls';
import { expect, test } from './support/fixtures';
import { createRoom, joinRoom, openRoom, shareFile } from './support/rooms';

test('a member shares a file, and the host downloads it intact', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const member = await createPerson({ path: null });
  const room = await createRoom(host);
  await joinRoom(member, room, 'Nok', 'th');
  await buyPlus(host);
  await openRoom(host, room);
  await openRoom(member, room);

  const name = '안전 수칙 แผนงาน.html';
  const content = Buffer.from('<h1>안전</h1>');
  await member.page.getByRole('button', { name: member.t('rooms.files.title') }).click();
  await shareFile(member, name, content);

  await host.page.getByRole('button', { name: host.t('rooms.files.title') }).click();
  const downloadEvent = host.page.waitForEvent('download');
  await host.page.getByRole('button', { name: host.t('rooms.files.download', { name }) }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(name);
  expect(await readFile(await download.path())).toEqual(content);
});
