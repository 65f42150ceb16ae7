import { expect, expectAccessible, signIn, test } from './support';
import { EditorPage } from './support/EditorPage';
import { GroupsPage, wednesdayGroup } from './support/GroupsPage';

const small = { width: 360, height: 640 };

test('a leader posts questions, and a member answers and prays with no signal', async ({
  page,
  server,
  newDevice,
}) => {
  const accounts = await wednesdayGroup(server);
  await page.setViewportSize(small);
  const other = await newDevice({ viewport: small });
  const [leader, member] = [new GroupsPage(page), new GroupsPage(other)];
  await Promise.all([page, other].map((device) => device.goto(accounts.path)));
  await Promise.all([signIn(page, accounts.leader.email), signIn(other, accounts.member.email)]);

  await leader.button('New post').click();
  await leader.choice(/^Write a note/).click();
  await expect(leader.text('Goes to Wednesday group when you post it')).toBeVisible();
  const editor = new EditorPage(page);
  await editor.title.fill('James 1:2-8');
  await editor.body.click();
  await page.keyboard.type('1. What trial are you facing?\nWhat does v. 5 promise?\nWho can help?');
  await leader.button('Post').click();
  await leader.choice('I agree').click();
  await leader.choice('As questions').click();
  await leader.button('New post').click();
  await leader.choice('Ask for prayer').click();
  await page.getByLabel('What can we pray for?').fill('For the interview on Friday');
  await leader.choice('Post').click();

  await expect(member.text('For the interview on Friday')).toBeVisible();
  await expect(member.note('James 1:2-8')).toBeVisible();
  await other.context().setOffline(true);
  await member.button('I prayed').click();
  await member.note('James 1:2-8').click();
  const question = (name) => other.getByRole('group', { name });
  await question('What trial are you facing?').getByRole('textbox').fill('A debt');
  await member.button('Keep private').click();
  await question('Who can help?').getByRole('textbox').click();
  // What a keyboard leaves.
  await other.setViewportSize({ ...small, height: 340 });
  await other.keyboard.type('My sister, v. 4');
  await expect(member.text('Who can help?')).toBeInViewport({ ratio: 1 });
  await expect(member.button('Send to group')).toBeInViewport({ ratio: 1 });
  await other.setViewportSize(small);
  await member.button('Send to group').click();
  await member.choice('I agree').click();
  await expect(member.text('Sends by itself once connected')).toBeVisible();
  await expectAccessible(other);

  await other.context().setOffline(false);
  await expect(leader.text('1 person prayed')).toBeVisible();
  await expect(leader.note('James 1:2-8')).toContainText('1 of 2 answered');
  await expectAccessible(page);
  await leader.note('James 1:2-8').click();
  await leader.button('See 1 answer').click();
  await expect(page.getByRole('link').filter({ hasText: 'v. 4' })).toBeVisible();
  await leader.button('Amen').click();
  await expect(question('Who can help?')).toContainText('Amen (1)');
  await expect(question('What trial are you facing?')).toContainText('A debt');
});
