import { describe, expect } from 'vitest';
import { currentApp } from '../sync/support/Device';
import { sermon, twoDeviceStories } from '../sync/support/story';
import { hasReleasedApp, loadReleasedApp } from './support/releasedApp';

const apps = [
  ['this app', async () => currentApp],
  ...(hasReleasedApp ? [['the released app', loadReleasedApp]] : []),
];

describe.each(apps)('%s, away with unanswered ops while another device writes on', (_, load) => {
  const story = twoDeviceStories();

  story('repeats and revives nothing', async ({ world, phone, tablet, id }) => {
    tablet.kill();
    const away = await Object.assign(world.addDevice('away'), { build: await load() }).launch();
    await away.sync();
    away.goOffline();
    away.edit(id, (body) => `${body}\nA false start`);
    const doomed = away.app.notes.create({ body: 'Soon deleted' });
    away.link.fateOf = () => 'reply-lost';
    away.goOnline();
    await world.pass(2000);
    away.kill();
    expect(phone.note(id).body).toContain('A false start');
    expect(phone.note(doomed).body).toBe('Soon deleted');

    for (let day = 1; day <= 120; day++) {
      phone.edit(id, () => `${sermon}\nDay ${day}`);
      phone.edit(doomed, () => `Draft ${day}`);
      await world.pass(500);
    }
    phone.app.notes.remove(doomed);
    await world.pass(10_000);
    away.link.fateOf = () => 'delivered';
    await away.launch();
    await world.pass(10_000);

    for (const { app } of [away, phone]) {
      expect(app.replica.all('notes')).toMatchObject([{ body: `${sermon}\nDay 120` }]);
    }
    // Its old head was still known, so it took nothing for a restore.
    expect(away.link.calls.map(({ path }) => path)).not.toContain('/api/changes/known');
  });
});
