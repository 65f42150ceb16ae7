import { noteLimits } from '@notebook/model';
import { expect } from 'vitest';
import { refusal } from './support/Link';
import { sermon, twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const uploadsOf = (device) => device.link.calls.filter(({ method }) => method === 'POST');

story('a reply lost after the commit doubles nothing', async ({ world, phone, tablet, id }) => {
  phone.link.allowsSockets = false;
  phone.link.once('reply-lost');
  phone.edit(id, (body) => `${body} does`);
  await world.pass(1000);
  phone.edit(id, (body) => `${body} not disappoint`);
  await world.pass(100);
  await phone.relaunch();
  await world.pass(5000);

  expect(tablet.note(id).body).toBe(`${sermon} does not disappoint`);
  const [lost, resent] = uploadsOf(phone).slice(1);
  expect(resent.body.ops[0]).toEqual(lost.body.ops[0]);
});

story('a request that arrives after its own retry changes nothing', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.link.once('late');
  phone.edit(id, (body) => `${body} does`);
  await world.pass(15_000);
  phone.edit(id, (body) => `${body} not`);
  await world.pass(30_000);
  expect(tablet.note(id).body).toBe(`${sermon} does not`);
});

story('retries come after 2, 4, 8 and at most 60 seconds, and at once online', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.link.isUp = false;
  phone.link.calls.length = 0;
  phone.edit(id, (body) => `${body}\nLove`);
  await world.pass(190_000);

  const times = uploadsOf(phone).map(({ at }) => at / 1000);
  expect(times.slice(1).map((at, index) => at - times[index])).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(phone.app.sync).toMatchObject({ status: 'offline', unsentCount: 1 });
  expect(phone.app.notes.statusOf(id)).toEqual({ kind: 'on-device' });
  phone.goOnline();
  await world.pass(500);
  expect(tablet.note(id).body).toContain('Love');
  expect(phone.app.sync).toMatchObject({ status: 'idle', unsentCount: 0 });
});

for (const [what, fate] of Object.entries({
  "a captive portal's page": { status: 200, text: '<html>Accept our terms</html>' },
  "a captive portal's JSON": { status: 200, text: '{"captive":true}' },
  "a proxy's 401": { status: 401, text: '<html>Log in to the Wi-Fi</html>' },
  'a 429': refusal(429, 'rate-limited'),
  'a 503': refusal(503, 'unavailable'),
})) {
  story(`${what} discards nothing`, async ({ world, phone, tablet, id }) => {
    phone.link.fateOf = () => fate;
    phone.edit(id, (body) => `${body}\nLove`);
    await world.pass(20_000);
    expect(phone.app.sync).toMatchObject({ status: 'offline', unsentCount: 1 });

    phone.link.fateOf = () => 'delivered';
    await world.pass(60_000);
    expect(tablet.note(id).body).toBe(`${sermon}\nLove`);
  });
}

for (const [status, obstacle] of [
  [502, 'server'],
  [504, 'server'],
  [429, 'server'],
  [511, 'foreign-reply'],
  [200, 'foreign-reply'],
]) {
  story(`a page with status ${status} is put down to "${obstacle}"`, async (cast) => {
    const { world, phone, id } = cast;
    phone.link.fateOf = () => ({ status, text: '<html>Not our server</html>' });
    phone.edit(id, (body) => `${body}\nLove`);
    await world.pass(5000);
    expect(phone.app.sync.obstacle).toBe(obstacle);
  });
}

story('on a full device a note says whether the account has its words', async (cast) => {
  const { world, phone, id } = cast;
  const status = () => phone.app.notes.statusOf(id).kind;
  const draft = phone.app.notes.open(id);
  phone.storage.isFull = true;
  draft.setBody(`${sermon}\nLove`);
  await world.pass(500);
  expect(status()).toBe('sending');
  await world.pass(1500);
  expect(status()).toBe('in-account');

  phone.link.isUp = false;
  draft.setBody(`${sermon}\nLove\nJoy`);
  await world.pass(2000);
  expect(status()).toBe('storage-failing');
  phone.goOnline();
  await world.pass(500);
  expect(status()).toBe('in-account');
  phone.storage.isFull = false;
  await world.pass(2000);
  expect(status()).toBe('saved');
});

story('an expired session pauses sync and never the writing', async (cast) => {
  const { world, phone, tablet, id } = cast;
  phone.link.once(refusal(401, 'unauthorized'));
  phone.edit(id, (body) => `${body}\nLove`);
  await world.pass(1000);
  const calls = phone.link.calls.length;
  phone.edit(id, (body) => `${body}\nJoy`);
  phone.emit('foreground');
  await world.pass(120_000);
  expect(phone.app.sync.status).toBe('needs-sign-in');
  expect(phone.link.calls).toHaveLength(calls);

  phone.app.sync.resume();
  await world.pass(1000);
  expect(tablet.note(id).body).toBe(`${sermon}\nLove\nJoy`);
});

story('one refused note among good ones is parked until it is mended', async (cast) => {
  const { world, phone, tablet } = cast;
  const { notes, sync } = phone.app;
  phone.goOffline();
  const good = notes.create({ body: 'Before' });
  const bad = notes.create({ body: 'Kept all the same', studyDate: '2027-02-31' });
  const alsoGood = notes.create({ body: 'After' });
  phone.goOnline();
  await world.pass(120_000);

  expect([good, bad, alsoGood].map((id) => tablet.note(id)?.body)).toEqual([
    'Before',
    undefined,
    'After',
  ]);
  expect(notes.statusOf(bad)).toMatchObject({ refusal: { code: 'invalid-document' } });
  expect(sync.outbox.refused).toMatchObject([{ id: bad, doc: { body: 'Kept all the same' } }]);
  expect(sync.status).toBe('idle');

  notes.open(bad).update({ studyDate: '2027-02-28' });
  await world.pass(1000);
  expect(tablet.note(bad).body).toBe('Kept all the same');
  expect(sync.outbox.refused).toEqual([]);
});

story('a paste past the limit waits on the device, and is never sent', async (cast) => {
  const { world, phone, tablet, id } = cast;
  const draft = phone.app.notes.open(id);
  draft.setBody('word '.repeat(noteLimits.body / 4));
  await world.pass(2000);
  expect(phone.app.notes.statusOf(id)).toMatchObject({ refusal: { code: 'too-large' } });
  expect(Math.max(...uploadsOf(phone).map(({ bytes }) => bytes))).toBeLessThan(2000);

  const secondId = draft.continueInNewNote();
  await world.pass(2000);
  expect(tablet.note(id).body + tablet.note(secondId).body).toBe('word '.repeat(25_000));
});

story(
  "a proxy's size limit halves the batches and parks only what can never pass",
  async (cast) => {
    const { world, phone, tablet } = cast;
    const tooLarge = { status: 413, text: '<html>Request Entity Too Large</html>' };
    phone.link.fateOf = ({ bytes }) => (bytes > 20_000 ? tooLarge : 'delivered');
    const long = phone.app.notes.create({ body: 'x'.repeat(30_000) });
    for (let count = 0; count < 40; count++) phone.app.notes.create({ body: 'y'.repeat(2000) });
    await world.pass(10_000);

    expect(tablet.app.replica.all('notes')).toHaveLength(41);
    expect(phone.app.sync.outbox.refused).toMatchObject([{ id: long, refusal: { status: 413 } }]);
  },
);

story('a large backlog gets through a very slow link, both ways', async (cast) => {
  const { world, phone, tablet } = cast;
  phone.goOffline();
  tablet.goOffline();
  phone.link.bytesPerSecond = tablet.link.bytesPerSecond = 2000;
  for (let count = 0; count < 150; count++) phone.app.notes.create({ body: 'y'.repeat(2000) });
  // This one alone takes far more than ten seconds.
  const long = phone.app.notes.create({ body: 'x'.repeat(noteLimits.body) });
  phone.goOnline();
  await world.pass(15 * 60_000);
  expect(phone.app.sync.unsentCount).toBe(0);

  tablet.goOnline();
  await world.pass(20 * 60_000);
  expect(tablet.app.replica.all('notes')).toHaveLength(152);
  expect(tablet.note(long).body).toHaveLength(noteLimits.body);
});

story('with the socket blocked, edits arrive by polling until it is back', async (cast) => {
  const { world, phone, tablet, id } = cast;
  tablet.link.allowsSockets = false;
  tablet.link.dropSockets();
  await world.pass(1000);
  phone.edit(id, (body) => `${body}\nLove`);
  await world.pass(5500);
  expect(tablet.app.sync.liveConnected).toBe(false);
  expect(tablet.note(id).body).toContain('Love');

  tablet.link.allowsSockets = true;
  await world.pass(10_000);
  expect(tablet.app.sync.liveConnected).toBe(true);
});

story('a new device knows that its notebook has yet to arrive', async ({ world, id }) => {
  const laptop = world.addDevice('laptop');
  laptop.link.isUp = false;
  await laptop.launch();
  await world.pass(5000);
  expect(laptop.app.sync).toMatchObject({ firstPullDone: false, awaitingFirstPull: false });

  await laptop.sync();
  laptop.link.isUp = false;
  await laptop.relaunch();
  expect(laptop.app.sync.firstPullDone).toBe(true);
  expect(laptop.note(id).body).toBe(sermon);
});

story('a new device gets the newest notes first, and can write in them meanwhile', async (cast) => {
  const { world, phone } = cast;
  for (let count = 0; count < 150; count++) phone.app.notes.create({ body: `Note ${count}` });
  await world.pass(5000);
  const newest = phone.app.notes.create({ body: 'Sunday' });
  await phone.sync();

  const laptop = world.addDevice('laptop');
  laptop.link.fateOf = ({ path }) => (path.includes('after=') ? 'no-network' : 'delivered');
  await laptop.launch();
  await world.pass(5000);
  expect(laptop.app.sync.firstPullDone).toBe(false);
  laptop.edit(newest, (body) => `${body}\nAmen`);
  await world.pass(5000);

  laptop.link.fateOf = () => 'delivered';
  await world.syncAll();
  expect(laptop.app.replica.all('notes')).toHaveLength(152);
  expect([laptop.note(newest).body, phone.note(newest).body]).toEqual(
    Array(2).fill('Sunday\nAmen'),
  );
});
