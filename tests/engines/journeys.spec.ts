import { expect } from '@playwright/test';
import { wednesdayGroup } from '../acceptance/support/GroupsPage';
import { test } from './support/test';

test('a sermon typed with no account and no server outlasts a reload, and is found by its passage', async ({
  tab,
  server,
}) => {
  await tab.open('/');
  await tab.tap('Start writing');
  await expect.poll(() => tab.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
  await server.stop();
  await tab.tap('Write a note');
  await tab.fill('Title', 'No condemnation');
  await tab.fill('Note text', 'Read Rom 8:1-4\n- a **verdict**\nthen a promise');
  await tab.reload();
  await tab.expectNote('Read Rom 8:1-4\na verdict\nthen a promise');

  await tab.open('/notes');
  await tab.fill('Search words or a passage', 'Romans 8:2');
  await tab.expectText('1 note');
  await tab.expectText('No condemnation');
});

test('words and a pasted photo reach the account, and another device’s note arrives live', async ({
  tab,
  server,
}) => {
  const account = await server.account();
  await account.create('notes', [{ id: 'sermon', title: 'Three groans' }]);
  await tab.signIn(account.email, '/notes/sermon');
  await tab.fill('Note text', 'The slide');
  await tab.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 1800 });
    canvas.getContext('2d').fillRect(0, 0, 1600, 900);
    const picture = await new Promise<Blob>((resolve) => canvas.toBlob(resolve));
    const value = new DataTransfer();
    value.items.add(new File([picture], 'slide.png', { type: picture.type }));
    // Firefox empties the data that is given to the event's constructor.
    const paste = new Event('paste', { bubbles: true, cancelable: true });
    document.activeElement.dispatchEvent(Object.defineProperty(paste, 'clipboardData', { value }));
  });
  await expect
    .poll(() => tab.evaluate(() => document.querySelector('.md-frame img')?.naturalWidth))
    .toBe(2048);
  await expect
    .poll(async () => (await account.list('notes'))[0].body)
    .toMatch(/^The slide\n!\[]\(photos\/.+#2048x1152\)/);

  await tab.open('/notes');
  await tab.expectText('Three groans');
  await account.create('notes', [{ id: 'later', title: 'From the tablet' }]);
  await tab.expectText('From the tablet');
});

test('a member replies in a group, then starts a plan and ticks a chapter', async ({
  tab,
  server,
}) => {
  const { leader, member, path } = await wednesdayGroup(server);
  await leader.create('notes', [{ id: 'study', title: 'This week', body: 'Read John 3.' }]);
  await leader.call('PUT', `${path}/notes/study`);
  const post = async () => (await leader.call('GET', `${path}/feed`)).items[0];
  await tab.signIn(member.email, `${path}/notes/${(await post()).shareId}`);
  await tab.fill('Write a reply', 'See also Rom 5:8');
  await tab.tap('Send reply');
  await tab.tap('I agree');
  await expect.poll(post).toMatchObject({ replyCount: 1 });

  await tab.open('/reading');
  for (const name of ['Browse plans', 'The Gospels[^]*', 'Start plan', 'Day 1,.*', 'Matthew 1']) {
    await tab.tap(name);
  }
  await expect.poll(() => member.list('planProgress')).toMatchObject([{ readKeys: { length: 1 } }]);
});
