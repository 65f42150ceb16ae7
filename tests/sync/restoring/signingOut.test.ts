import { SignOutCheck } from '@notebook/client';
import { expect } from 'vitest';
import { refusal } from '../support/Link';
import { twoDeviceStories } from '../support/story';

const story = twoDeviceStories();

/** The phone alone has a note that the server once accepted. It has not heard of the restore. */
async function restoreUnnoticed({ world, phone, tablet }) {
  tablet.kill();
  const backup = await world.server.backUp();
  phone.app.notes.create({ body: 'After the backup' });
  await phone.sync();
  await world.restore(backup);
  expect(phone.app.sync.unsentCount).toBe(0);
  return new SignOutCheck(phone.app);
}

for (const [obstacle, fate] of Object.entries({
  'the session has ended': refusal(401, 'unauthorized'),
  'there is no network': 'no-network',
  'the server does not answer': 'request-lost',
  'a Wi-Fi portal answers': { status: 200, text: '<html>Welcome</html>' },
})) {
  story(`after a restore, signing out is not called safe while ${obstacle}`, async (cast) => {
    const { world, phone } = cast;
    const check = await restoreUnnoticed(cast);
    phone.link.fateOf = () => fate;
    expect(await world.clock.until(check.run())).toBe(false);
    expect(check).toMatchObject({ server: 'unconfirmed', isRisky: true });

    phone.link.fateOf = () => 'delivered';
    await world.pass(10_000);
    phone.app.sync.resume();
    expect(await world.clock.until(check.run())).toBe(true);
    expect(await world.onServer('notes')).toHaveLength(2);
  });
}

story('the check refills a restored server before it answers', async (cast) => {
  const check = await restoreUnnoticed(cast);
  expect(await cast.world.clock.until(check.run())).toBe(true);
  expect(await cast.world.onServer('notes')).toHaveLength(2);
});

story('a refused note makes it risky, although the server answers', async ({ world, phone }) => {
  phone.app.notes.create({ body: 'Kept here', studyDate: 'no date' });
  const check = new SignOutCheck(phone.app);
  expect(await world.clock.until(check.run())).toBe(false);
  expect(check.server).toBe('confirmed');
});
