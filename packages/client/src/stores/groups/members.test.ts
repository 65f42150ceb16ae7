import { startTestServer, type TestServer } from '@notebook/server/testing';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  addGroup,
  addPerson,
  share,
} from '../../../../../apps/server/src/subjects/groups/testing/people';
import { openMember } from './testing/openMember';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const soon = <T>(read: () => T) => expect.poll(read, { timeout: 20_000, interval: 20 });

async function watchMembers() {
  const group = await addGroup(server);
  const device = await openMember(group.member);
  await soon(() => device.community.find(group.id)?.feed.isWhole).toBe(true);
  await soon(() => device.sync.liveConnected).toBe(true);
  const { roster } = device.community.find(group.id)!;
  onTestFinished(device.communityUpdates.watch(group.id));
  onTestFinished(roster.watch());
  await roster.refresh();
  return { ...group, device, roster };
}

test('trying again after a lost answer makes one group, and asking anew makes another', async () => {
  const person = await addPerson(server);
  const { communityCommands, network } = await openMember(person);
  const count = async () => (await person.get('/groups')).body.items.length;
  network.losesAnswers = true;
  await expect(communityCommands.createGroup('Quarta')).rejects.toThrow();
  network.losesAnswers = false;
  await communityCommands.createGroup('Quarta');
  expect(await count()).toBe(1);
  await communityCommands.createGroup('Quarta');
  expect(await count()).toBe(2);
});

test('an open member list is fetched again for a new member, and not for edits', async () => {
  const { id, owner, inviteCode, device, roster } = await watchMembers();
  const fetches = () => device.network.paths.filter((path) => path.endsWith('/members')).length;
  const before = fetches();
  const note = await share(owner, id);
  await owner.write(`/notes/${note.id}`, { title: 'Edited' }, note.rev);
  await soon(() => device.titlesIn(id)).toEqual(['Edited']);
  expect(fetches()).toBe(before);

  await (await addPerson(server)).post('/groups/join', { inviteCode });
  await soon(() => roster.value?.members.length).toBe(3);
});

test('members whose names read alike are namesakes', async () => {
  const { owner, inviteCode, device } = await watchMembers();
  expect(device.community.namesakes.size).toBe(0);
  const twin = await addPerson(server, 'léader');
  await twin.post('/groups/join', { inviteCode });
  await soon(() => device.community.namesakes).toEqual(new Set([owner.id, twin.id]));
});
