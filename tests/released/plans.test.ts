import { chapterKeysOf, findBundledPlan } from '@notebook/model';
import { describe, expect } from 'vitest';
import { currentApp } from '../sync/support/Device';
import { twoDeviceStories } from '../sync/support/story';
import { hasReleasedApp, loadReleasedApp } from './support/releasedApp';

describe.skipIf(!hasReleasedApp)('the released app', () => {
  const story = twoDeviceStories();

  story('passes over a newer plan, and has its ticks once upgraded', async ({ world, phone }) => {
    const old = await Object.assign(world.addDevice('old'), {
      build: await loadReleasedApp(),
    }).launch();
    const { reading } = phone.app;
    const keys = chapterKeysOf(findBundledPlan('mcheyne'));
    reading.start('mcheyne');
    reading.markUpTo('mcheyne', keys.at(-2));
    reading.start('psalms');
    reading.markUpTo('psalms', 'PSA.150');
    reading.startAgain('psalms');
    await world.syncAll();
    old.app.reading.mark('psalms', ['PSA.1'], true);
    await world.syncAll();
    expect(old.app.reading.all.map(({ plan }) => plan.id)).toEqual(['psalms']);
    old.kill();
    await Object.assign(old, { build: currentApp }).launch();
    await world.syncAll();

    for (const { app } of [old, phone]) {
      expect(app.reading.find('mcheyne').standing.read).toBe(keys.length - 1);
      expect(app.reading.find('psalms').progress).toMatchObject({
        readKeys: ['PSA.1'],
        finishedOn: [expect.any(String)],
      });
    }
  });
});
