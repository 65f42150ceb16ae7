import { expect } from 'vitest';
import { hasReleasedApp, loadReleasedApp } from '../released/support/releasedApp';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();
const works = 'Listen. We are saved by our works alone. Amen.';
const forms = ['We are saved by our faith alone.', 'We are not saved by our works alone.'];

async function disagree({ world, phone, tablet, id }) {
  phone.edit(id, () => works);
  await world.syncAll();
  phone.goOffline();
  phone.edit(id, (body) => body.replace('are', 'are not'));
  tablet.edit(id, (body) => body.replace('works', 'faith'));
  await tablet.sync();
  await world.syncAll();
  return [phone, tablet].map((device) => device.app.notes.open(id));
}

story('a pair is marked on every device, and one choice settles it everywhere', async (cast) => {
  const { world, id } = cast;
  const drafts = await disagree(cast);
  const laptop = await world.addDevice('laptop').launch();
  await laptop.sync();
  drafts.push(laptop.app.notes.open(id));
  for (const { body, conflicts } of drafts) {
    expect([body, conflicts]).toEqual([
      `Listen. ${forms.join(' ')} Amen.`,
      [{ kind: 'pair', forms }],
    ]);
  }

  drafts[2].setBody(`${drafts[2].body} Sing`);
  drafts[2].settle(drafts[2].conflicts[0], 0);
  await world.syncAll();
  for (const { body, note } of drafts) {
    expect(body).toBe(`Listen. ${forms[0]} Amen. Sing`);
    expect(note).not.toHaveProperty('conflicts');
  }
});

story('two devices that choose differently offline lose neither form', async (cast) => {
  const drafts = await disagree(cast);
  cast.phone.goOffline();
  drafts.forEach((draft, choice) => draft.settle(draft.conflicts[0], choice));
  await cast.tablet.sync();
  await cast.world.syncAll();
  for (const { conflicts } of drafts)
    expect(conflicts[0].forms.toSorted()).toEqual(forms.toSorted());
});

story('a form deleted by hand takes its mark off the server', async (cast) => {
  const [draft] = await disagree(cast);
  draft.setBody(draft.body.replace(`${forms[1]} `, ''));
  await cast.world.pass(3000);
  expect(JSON.stringify(await cast.world.onServer('notes'))).not.toContain('not saved');
});

if (hasReleasedApp) {
  story(
    'the released app carries a mark through its own merge, and can edit it away',
    async (cast) => {
      const { world, phone, id } = cast;
      const old = world.addDevice('old');
      old.build = await loadReleasedApp();
      await old.launch();
      const [draft] = await disagree(cast);
      old.goOffline();
      old.edit(id, (body) => `${body}\nFrom the old app`);
      phone.edit(id, (body) => `From the phone\n${body}`);
      await world.syncAll();
      expect(draft.body).toMatch(/^From the phone\n.*\nFrom the old app$/);
      expect(draft.conflicts).toEqual([{ kind: 'pair', forms }]);

      old.edit(id, (body) => body.replace(`${forms[0]} `, ''));
      await world.syncAll();
      expect(draft.conflicts).toEqual([]);
    },
  );
}
