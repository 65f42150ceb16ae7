import { bundledPlans, referenceKey, starterThemes } from '@notebook/model';
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeServer, type TestServer } from '../../testing';

const manual = readFileSync(
  new URL('../../../../../docs/curating-themes.md', import.meta.url),
  'utf8',
);

/** The SQL under each heading of the curator's manual. */
const documented = new Map(
  manual.split(/^## /m).flatMap((section) => {
    const block = /```sql\n([^`]+)```/.exec(section)?.[1];
    return block ? [[section.split('\n')[0]!, block.trim()] as const] : [];
  }),
);

const run = (server: TestServer, statement: string) =>
  sql.raw(statement).execute(server.context.db);
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

describeServer('the catalogue', (server) => {
  test('a fresh server lists the starter themes page by page, without a session', async () => {
    const first = (await server().get('/themes?limit=20')).body;
    const second = (await server().get(`/themes?limit=20&after=${first.next}`)).body;
    expect(second.next).toBeNull();
    expect([...first.items, ...second.items]).toEqual(
      starterThemes().sort((a, b) => (a.id < b.id ? -1 : 1)),
    );
  });

  test('it serves the same plans that the app bundles', async () => {
    expect(idsOf((await server().get('/plans')).body.items).sort()).toEqual(
      idsOf([...bundledPlans]).sort(),
    );
    expect((await server().get('/plans/gospels')).body).toEqual(bundledPlans[0]);
    expect((await server().get('/plans/none')).status).toBe(404);
    expect((await server().get('/plans?after=nonsense')).status).toBe(400);
  });

  test('no one can change it through the API', async () => {
    const reader = await server().signUp();
    expect((await reader.write('/themes/hope', { published: false })).status).toBe(404);
    expect((await reader.write('/plans/gospels', null)).status).toBe(404);
  });

  test('every statement of the curator’s manual does what the manual says', async () => {
    const left = new Map(documented);
    async function follow(heading: string) {
      const { rows } = await run(server(), left.get(heading)!);
      left.delete(heading);
      return { rows, ...(await server().get('/themes/hospitality')) };
    }

    const added = (await follow('Add a theme')).body;
    expect(added.title).toEqual({ en: 'Hospitality', pt: 'Hospitalidade', es: 'Hospitality' });
    expect(added.description.es).toBe(added.description.en);
    expect(added.references).toHaveLength(4);
    expect((await follow('Change its words')).body.title.es).toBe('Hospitalidad');
    expect(referenceKey((await follow('Add a passage')).body.references[4])).toBe('1PE 4:8-10');
    expect((await follow('Unpublish')).status).toBe(404);
    expect(idsOf((await server().get('/themes')).body.items)).not.toContain('hospitality');
    expect((await follow('See what there is')).rows).toContainEqual(
      expect.objectContaining({ id: 'hospitality', published: 0 }),
    );
    expect((await follow('Publish again')).status).toBe(200);
    expect((await follow('Delete')).status).toBe(404);
    expect([...left.keys()]).toEqual([]);
  });

  test.each([
    ['no-chapter', 'Title', 'John 3:16; Jude 2:1'],
    ['no-book', 'Title', 'John 3:16; Hezekiah 4:2'],
    ['no-passages', 'Title', ''],
    ['no-title', ' ', 'John 3:16'],
    ['bad id', 'Title', 'John 3:16'],
  ])('the malformed row "%s" is skipped, and logged once', async (id, title, passages) => {
    const values = `('${id}', '${title}', '${passages}')`;
    await run(server(), `insert into themes (id, title_en, passages) values ${values}`);
    await server().get('/themes');
    const served = idsOf((await server().get('/themes')).body.items);
    expect(served).toContain('hope');
    expect(served).not.toContain(id);
    expect(server().logs.filter((line) => line.includes(`"themeId":"${id}"`))).toHaveLength(1);
  });

  test('a curator’s edits and deletions survive a restart', async () => {
    await run(server(), `update themes set title_en = 'Living hope' where id = 'hope'`);
    await run(server(), `delete from themes where id <> 'hope'`);
    const { items } = (await (await server().startInstance()).get('/themes')).body;
    expect(items).toMatchObject([{ id: 'hope', title: { en: 'Living hope' } }]);
  });
});
