import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addGroup, addPerson, communityOf, share } from '../../groups/testing/people';
import { describeNotifications } from '../testing/describeNotifications';

const reply = (person, post) =>
  person.put(`${post.replies}/${randomUUID()}`, { body: 'In confidence' });
const bodies = (device) => device.take().map(({ body }) => body);

describeNotifications('news', ({ server, services, pass, browserOf }) => {
  test('a post reaches each device of the others once, in generic words, and opens itself', async () => {
    const { id, owner, members } = await addGroup(server(), 3);
    const own = await browserOf(owner);
    const browser = await browserOf(members[0], { language: 'pt' });
    const alertOnly = await browserOf(members[1], { news: false });
    const phone = services().addPhone();
    await members[2].put('/push-subscriptions/expo', { token: phone.token });
    const post = await share(owner, id, { title: 'In confidence' });
    await pass(1);
    await pass(60);

    const path = `/groups/${id}/notes/${post.shareId}`;
    expect(browser.inbox).toEqual([
      { topic: 'news', title: 'Seus grupos e amigos', body: 'Uma nova publicação', path },
    ]);
    expect(browser.signedBy).toBe((await owner.get('/push-key')).body.publicKey);
    expect(phone.inbox).toMatchObject([{ body: 'A new post', data: { path } }]);
    expect(JSON.stringify(phone.inbox)).not.toMatch(/confidence|Leader|Wednesday/);
    expect([own.inbox, alertOnly.inbox]).toEqual([[], []]);
  });

  test("a reply reaches the post's author and those who replied before, as each chose for the group", async () => {
    const { id, path, owner, members } = await addGroup(server(), 4);
    const [talker, muted, onlooker, last] = members;
    await talker.put(`${path}/notifications`, { level: 'replies' });
    await muted.put(`${path}/notifications`, { level: 'none' });
    expect((await muted.get('/notification-settings')).body.groups).toEqual([
      { id, level: 'none' },
    ]);
    const devices = await Promise.all(
      [owner, talker, muted, onlooker].map((each) => browserOf(each)),
    );
    const post = await share(owner, id);
    for (const person of [muted, talker, last]) await reply(person, post);
    await pass(1);
    expect(devices.map(bodies)).toEqual([['3 new replies'], ['A new reply'], [], ['A new post']]);
  });

  test('an evening of 36 replies is five notifications that count them all, and the next day starts afresh', async () => {
    const { id, owner, member } = await addGroup(server());
    const browser = await browserOf(owner);
    const post = await share(owner, id);
    for (let sent = 0; sent < 36; sent++) {
      await reply(member, post);
      await pass(5);
    }
    await pass(60);
    expect(bodies(browser).map((body) => parseInt(body) || 1)).toEqual([1, 3, 6, 12, 14]);
    await pass(600);
    for (const minutes of [1, 15]) {
      await reply(member, post);
      await pass(minutes);
      expect(bodies(browser)).toEqual(['A new reply']);
    }
  });

  test('a prayer request and its answer open Prayer, and mixed news opens what leads to all of it', async () => {
    const { id, path, owner, member } = await addGroup(server());
    const browser = await browserOf(member);
    await owner.put(`${path}/prayers/first`, { body: 'In confidence' });
    await pass(1);
    await owner.put(`${path}/prayers/first/answered`);
    await share(owner, id);
    await pass(15);
    await owner.post('/friends/requests', { email: member.email });
    await share(owner, id);
    await pass(30);
    expect(browser.inbox).toMatchObject([
      { body: 'A prayer request', path: `${path}?tab=prayer` },
      { body: 'A new post · An answered prayer', path },
      { body: 'A new post · A friend request', path: '/groups' },
    ]);
  });

  test.each([
    [
      'it has been read',
      ({ member, path }, { shareId, activity }) =>
        member.post(`${path}/reads`, { marks: [{ shareId, seen: activity }] }),
    ],
    ['it was taken back', ({ owner, path }, post) => owner.delete(`${path}/notes/${post.id}`)],
    ['its author is blocked', ({ member, owner }) => member.put(`/blocks/${owner.id}`)],
    [
      'the member was removed',
      ({ member, owner, path }) => owner.delete(`${path}/members/${member.id}`),
    ],
    ['the member signed out', ({ member }) => member.post('/auth/sign-out')],
    ['the member unsubscribed', ({ member }) => member.delete('/push-subscriptions')],
    ['the account is deleted', ({ member }) => member.delete('/account')],
  ])('nothing is sent about a post once %s', async (_, happen) => {
    const group = await addGroup(server());
    const browser = await browserOf(group.member);
    expect((await happen(group, await share(group.owner, group.id))).status).toBe(204);
    await pass(1);
    expect(browser.requests).toBe(0);
  });

  test("a blocked member's reply and prayer request tell nobody who blocked them, and a newcomer hears of nothing earlier", async () => {
    const { id, path, inviteCode, owner, members } = await addGroup(server(), 2);
    const post = await share(owner, id);
    await reply(members[0], post);
    const newcomer = await addPerson(server());
    const devices = [await browserOf(members[0]), await browserOf(newcomer)];
    await reply(members[1], post);
    await members[1].put(`${path}/prayers/first`, { body: 'In confidence' });
    await members[0].put(`/blocks/${members[1].id}`);
    await pass(0.1);
    await newcomer.post('/groups/join', { inviteCode });
    await pass(1);
    expect(devices.map(bodies)).toEqual([[], []]);
  });

  test('a friend request is told, by code or by email, unless it is unwanted or its sender is blocked', async () => {
    const { owner, members } = await addGroup(server(), 4);
    const devices = await Promise.all(members.map((each) => browserOf(each)));
    await members[2].patch('/notification-settings', { friendRequests: false });
    await members[3].put(`/blocks/${owner.id}`);
    await owner.post('/friends/requests', { code: (await communityOf(members[0])).friendCode });
    for (const { email } of members.slice(1)) await owner.post('/friends/requests', { email });
    await pass(1);
    expect(devices[0].inbox[0].path).toBe('/groups?show=friends');
    expect(devices.map(bodies)).toEqual([['A friend request'], ['A friend request'], [], []]);
  });

  test('a group larger than one turn is told in one round', async () => {
    const { id, owner, members } = await addGroup(server(), 45);
    const devices = await Promise.all(members.map((each) => browserOf(each)));
    await share(owner, id);
    await pass(1);
    expect(devices.map(bodies)).toEqual(members.map(() => ['A new post']));
  });
});
