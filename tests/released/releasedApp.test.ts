import { describe, expect } from 'vitest';
import { currentApp } from '../sync/support/Device';
import { sermon, twoDeviceStories } from '../sync/support/story';
import { hasReleasedApp, loadReleasedApp } from './support/releasedApp';

const psalm = (chapter) => ({ bookCode: 'PSA', chapter, verseStart: null, verseEnd: null });

describe.skipIf(!hasReleasedApp)('the released app', () => {
  const story = twoDeviceStories();
  const launchReleased = async (world) =>
    Object.assign(world.addDevice('old'), { build: await loadReleasedApp() }).launch();

  story('syncs both ways with this server and a newer app', async ({ world, phone, id }) => {
    const old = await launchReleased(world);
    await old.sync();
    old.goOffline();
    old.edit(id, (body) => `First\n${body}`);
    const doomed = old.app.notes.create({ body: 'Soon deleted' });
    phone.edit(id, (body) => `${body}\nLast`);
    await world.syncAll();
    phone.app.notes.remove(doomed);
    await world.pass(10_000);

    for (const { app } of [old, phone]) {
      expect(app.replica.all('notes')).toMatchObject([{ body: `First\n${sermon}\nLast` }]);
    }
    expect((await old.historyOf(id)).versions.length).toBeGreaterThan(0);
  });

  story('keeps the fields that it does not know, through edits and merges', async (cast) => {
    const { world, phone, id } = cast;
    const old = await launchReleased(world);
    const { lists, replica } = phone.app;
    const listId = lists.create('Comfort').id;
    lists.add(listId, [psalm(23)]);
    const list = replica.get('lists', listId);
    replica.save('lists', { ...list, later: 1 });
    replica.save('notes', { ...phone.note(id), later: { kind: 'first' } });
    phone.app.preferences.update({ later: true });
    await world.syncAll();
    old.goOffline();
    old.edit(id, (body) => `${body}\nLove`);
    old.app.lists.add(listId, [psalm(46)]);
    old.app.preferences.update({ canonSize: 73 });
    replica.save('notes', { ...phone.note(id), later: { kind: 'second' } });
    await phone.sync();
    await world.syncAll();

    expect(phone.note(id)).toMatchObject({ body: `${sermon}\nLove`, later: { kind: 'second' } });
    expect(replica.get('lists', listId)).toMatchObject({ later: 1, items: [{}, {}] });
    expect(phone.app.preferences.values).toMatchObject({ later: true, canonSize: 73 });
  });

  story('keeps a note in its series, and has series and templates once upgraded', async (cast) => {
    const { world, phone, id } = cast;
    const old = await launchReleased(world);
    await old.sync();
    old.goOffline();
    old.edit(id, (body) => `${body}\nLove`);
    phone.app.seriesParts.file([id], phone.app.series.ensure('Romans').id);
    phone.app.templates.save('Journal', { body: '## Thanks', language: 'en' });
    await phone.sync();
    await world.syncAll();
    old.edit(id, (body) => `${body}\nJoy`);
    await world.syncAll();
    old.kill();
    await Object.assign(old, { build: currentApp }).launch();
    await world.syncAll();

    for (const { app } of [old, phone]) {
      const { parts } = app.seriesParts.overviewOf(app.series.named('Romans').id);
      expect(parts).toMatchObject([{ body: `${sermon}\nLove\nJoy` }]);
      expect(app.templates.saved).toMatchObject([{ name: 'Journal' }]);
    }
  });

  story('gets, once upgraded, the collections that it had to skip', async ({ world, phone }) => {
    phone.app.lists.create('Comfort');
    await phone.sync();
    const old = await launchReleased(world);
    // To the release, this is now a collection from the future.
    const { inject } = world.server.app;
    world.server.app.inject = async (request) => {
      const reply = await inject.call(world.server.app, request);
      return { ...reply, rawPayload: Buffer.from(reply.body.replaceAll('"lists"', '"later"')) };
    };
    await old.sync().finally(() => (world.server.app.inject = inject));
    expect(old.app.lists.all).toEqual([]);

    old.build = currentApp;
    await old.relaunch();
    await world.pass(1000);
    expect(old.app.lists.all).toMatchObject([{ name: 'Comfort' }]);

    old.link.calls.length = 0;
    await old.relaunch();
    await world.pass(1000);
    expect(old.link.calls.filter(({ path }) => /changes\?(?!.*after=\d)/.test(path))).toEqual([]);
  });
});
