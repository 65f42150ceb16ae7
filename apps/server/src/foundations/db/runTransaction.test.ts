import { sql } from 'kysely';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { describeServer, startTestServer } from '../../testing';

const insert = (db, key_hash: string) =>
  db.insertInto('rate_limits').values({ key_hash, used: 0, resets_at: 0 }).execute();
const keysLike = async (db, pattern: string) =>
  (
    await db
      .selectFrom('rate_limits')
      .select('key_hash')
      .where('key_hash', 'like', pattern)
      .execute()
  )
    .map(({ key_hash }) => key_hash)
    .sort();

describeServer('transactions', (server) => {
  test('that run together fail or commit each by itself', async () => {
    const { db, transaction } = server().context;
    await Promise.allSettled(
      [1, 2, 3, 4].map((at) =>
        transaction(async (tx) => {
          await insert(tx, `together-${at}`);
          if (at % 2 === 0) await insert(tx, `together-${at}`);
        }),
      ),
    );
    expect(await keysLike(db, 'together%')).toEqual(['together-1', 'together-3']);
  });

  test('show readers nothing before the commit, and do not make them wait', async () => {
    const { db, transaction } = server().context;
    await transaction(async (tx) => {
      await insert(tx, 'unseen');
      expect(await keysLike(db, 'unseen')).toEqual([]);
    });
    expect(await keysLike(db, 'unseen')).toEqual(['unseen']);
  });

  test('that lock rows in opposite orders both commit', async () => {
    const { db, transaction } = server().context;
    const keys = ['lock-a', 'lock-b'];
    for (const key of keys) await insert(db, key);
    const bumpInOrder = (order: string[]) =>
      transaction(async (tx) => {
        for (const key of order) {
          await sql`update rate_limits set used = used + 1 where key_hash = ${key}`.execute(tx);
          await pause(20);
        }
      });
    await Promise.all([bumpInOrder(keys), bumpInOrder(keys.toReversed())]);
    const rows = await db
      .selectFrom('rate_limits')
      .select('used')
      .where('key_hash', 'in', keys)
      .execute();
    expect(rows).toEqual([{ used: 2 }, { used: 2 }]);
  });
});

test('when SQLite runs out of room, only what is stored is reported as committed', async () => {
  const server = await startTestServer();
  const { db, transaction } = server.context;
  await transaction((tx) => sql`pragma max_page_count = 1`.execute(tx));
  const keys = ['full-1', `full-2${'x'.repeat(500_000)}`, 'full-3'];
  const outcomes = await Promise.allSettled(keys.map((key) => insert(db, key)));
  expect(outcomes[1]).toMatchObject({ reason: { code: 'SQLITE_FULL' } });
  expect(await keysLike(db, 'full%')).toEqual(
    keys.filter((_, at) => outcomes[at].status === 'fulfilled'),
  );
  await insert(db, 'afterwards');
  expect(await keysLike(db, 'afterwards')).toHaveLength(1);
  await server.close();
});
