import { parseReferenceKey, starterThemes, type Theme } from '@notebook/model';
import { expect, it } from 'vitest';
import { UnreachableError } from '../../ports';
import { createTestPorts, openTestWorkspace } from '../../testing';

const hope = starterThemes()[0]!;

function device(published: Theme[] | 'offline') {
  const server = { published };
  const ports = createTestPorts();
  ports.services.catalogue = {
    async themes() {
      if (server.published === 'offline') throw new UnreachableError('network');
      return server.published;
    },
  };
  async function launch() {
    const workspace = await openTestWorkspace(ports);
    await workspace.themes.refresh();
    return workspace;
  }
  return { server, ports, launch };
}

it('has the starter themes on a device that has never been online', async () => {
  const { themes } = await device('offline').launch();
  expect(themes.all).toHaveLength(starterThemes().length);
  expect(themes.freshness).toBe('offline');
});

it.each([[[hope]], [[]]])('keeps to what the server said last, when offline', async (published) => {
  const { server, launch } = device(published);
  await launch();
  server.published = 'offline';
  expect((await launch()).themes.all).toEqual(published);
});

it('asks again when the network returns', async () => {
  const { server, ports, launch } = device('offline');
  const { themes } = await launch();
  server.published = [hope];
  ports.emit('online');
  await expect.poll(() => themes.all).toEqual([hope]);
});

it('saves a theme once however often it is saved', async () => {
  const { themes, replica } = await device([hope]).launch();
  themes.save('hope');
  const saved = replica.all('savedThemes');
  themes.save('hope');
  expect(replica.all('savedThemes')).toEqual(saved);
  expect(saved).toHaveLength(1);
  themes.unsave('hope');
  expect(themes.isSaved('hope')).toBe(false);
});

it('makes a copy that later changes to the theme leave alone', async () => {
  const { server, launch } = device([hope]);
  const { themes, lists, preferences } = await launch();
  preferences.update({ locale: 'pt' });
  const { id } = themes.copy(hope);
  server.published = [{ ...hope, references: hope.references.slice(0, 1) }];
  await themes.refresh();
  expect(lists.find(id)).toMatchObject({ name: 'Esperança', sourceThemeId: 'hope' });
  expect(lists.find(id)!.items.map((item) => item.reference)).toEqual(hope.references);
});

it('searches without regard to accents, titles first', async () => {
  const { themes, preferences } = await device('offline').launch();
  preferences.update({ locale: 'pt' });
  expect(themes.search('oracao')[0]!.id).toBe('prayer');
  expect(themes.search('natal').map((theme) => theme.id)).toEqual(['christmas', 'advent']);
  expect(themes.search('xyz')).toEqual([]);
});

it('reads books, passages and their names as the Notebook does', async () => {
  const on = (id, key) => ({ ...hope, id, references: [parseReferenceKey(key)] });
  const published = [
    on('psalm', 'PSA 23'),
    on('romans', 'ROM 8:26-30'),
    on('four', 'MRK 4:39'),
    on('fourteen', 'MRK 14:36'),
  ];
  const { themes } = await device(published).launch();
  await themes.refresh();
  const searches = ['Psalms', 'Romans 8:28', 'Mark 4', 'Gethsemane', 'hope rom 8'];
  expect(
    searches.map((text) =>
      themes
        .search(text)
        .map(({ id }) => id)
        .join(),
    ),
  ).toEqual(['psalm', 'romans', 'four', 'fourteen', 'romans']);
});
