import { randomUUID } from 'node:crypto';
import { startSession } from '../../auth/sessions/sessions';
import { TestCaller, type TestServer } from '../../../testing';

/** A signed-in user, made without the cost of hashing a password. */
export async function addPerson(server: TestServer, displayName = 'Reader', verified = true) {
  const { db, clock } = server.context;
  const id = randomUUID();
  const email = `${randomUUID()}@example.org`;
  const created_at = new Date(clock.now()).toISOString();
  await db
    .insertInto('users')
    .values({ id, email, email_verified: verified ? 1 : 0, display_name: displayName, created_at })
    .execute();
  const token = await startSession(db, id, clock.now());
  return Object.assign(new TestCaller(server.url, token), { id, email });
}

export type TestPerson = Awaited<ReturnType<typeof addPerson>>;

/** A group with its owner and its members, who join in order. */
export async function addGroup(server: TestServer, memberCount = 1) {
  const owner = await addPerson(server, 'Leader');
  const { id, inviteCode } = (await owner.post('/groups', { name: 'Wednesday group' })).body;
  const members: TestPerson[] = [];
  while (members.length < memberCount) {
    const member = await addPerson(server, `Member ${members.length + 1}`);
    await member.post('/groups/join', { inviteCode });
    members.push(member);
  }
  return { id, path: `/groups/${id}`, inviteCode, owner, members, member: members[0]! };
}

/** Writes a note and shares it. Returns the author's own item of the feed, with the note's `rev`. */
export async function share(author: TestPerson, groupId: string, note: object = {}, id?: string) {
  const noteId = id ?? randomUUID();
  const { rev } = (await author.write(`/notes/${noteId}`, { title: 'Shared', ...note })).body;
  await author.put(`/groups/${groupId}/notes/${noteId}`);
  const [item] = (await author.get(`/groups/${groupId}/feed?limit=1`)).body.items;
  return { ...item, rev, replies: `/groups/${groupId}/shares/${item.shareId}/replies` };
}

export async function feedOf(reader: TestPerson, groupId: string): Promise<any[]> {
  return (await reader.get(`/groups/${groupId}/feed`)).body.items;
}

export async function communityOf(person: TestPerson) {
  return (await person.get('/community')).body;
}

/** Returns the id of their pair group. */
export async function befriend(asker: TestPerson, asked: TestPerson): Promise<string> {
  await asker.post('/friends/requests', { email: asked.email });
  await asked.post('/friends/requests', { email: asker.email });
  return (await communityOf(asker)).friends.find(({ id }: any) => id === asked.id).groupId;
}

export function refused(status: number, code: string) {
  return { status, body: { code } };
}
