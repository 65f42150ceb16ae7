import { control, launch, tap, type } from './phone';

let count = 0;

export const newEmail = () => `reader${++count}@example.org`;

export const john = { bookCode: 'JHN', chapter: 3, verseStart: 16, verseEnd: null };
export const sermon = {
  id: 'sermon',
  title: 'No condemnation',
  body: 'A new **standing** in Rom 8:1',
  references: [john],
};
export const records = {
  tags: [{ id: 'tag-grace', name: 'Grace' }],
  speakers: [{ id: 'speaker-guest', name: 'Guest preacher' }],
  series: [{ id: 'romans', name: 'Through Romans' }],
  notes: [{ ...sermon, tagIds: ['tag-grace'] }],
  lists: [{ id: 'promises', name: 'Promises', items: [{ reference: john, position: 0 }] }],
  planProgress: [{ id: 'gospels', planId: 'gospels', startedAt: '2024-05-02' }],
};

export async function newAccount(documents = {}) {
  const account = await server.account(newEmail());
  await account.call('PATCH', '/account', { displayName: `Reader ${count}` });
  for (const [collection, list] of Object.entries(documents)) {
    await account.create(collection, list);
  }
  return account;
}

/** "Wednesday group", whose leader has written `sermon` and not yet shared it. */
export async function newGroup(member?) {
  const leader = await newAccount({ notes: [{ ...sermon, id: 'study' }] });
  const { id, inviteCode } = await leader.call('POST', '/groups', { name: 'Wednesday group' });
  await member?.call('POST', '/groups/join', { inviteCode });
  return { leader, inviteCode, path: `/groups/${id}` };
}

export async function submitCredentials(button, email) {
  await type('Email', email);
  await type('Password', server.password);
  await tap(button);
}

/** From a fresh install to the Notebook. */
export async function launchAs(account) {
  launch();
  await tap('Sign in');
  await submitCredentials('Sign in', account.email);
  await control('Notebook', 'tab');
  return account;
}

export const launchWith = async (documents?) => launchAs(await newAccount(documents));
