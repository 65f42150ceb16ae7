import { expect, test } from 'vitest';
import { describeServer } from '../../testing';
import { prepared } from './prepared';

const insert = prepared((db, rows: any[]) => db.insertInto('rate_limits').values(rows));
const usedAmong = prepared((db, keys: string[], most: number) =>
  db
    .selectFrom('rate_limits')
    .select('used')
    .where('used', '<=', most)
    .where('resets_at', '=', 7)
    .where('key_hash', 'in', keys)
    .orderBy('used'),
);

describeServer('a prepared query', (server) => {
  test('gives each call its own values, whatever the length of a list or the order of fields', async () => {
    const { db } = server().context;
    await insert(db, [{ key_hash: 'k1', used: 1, resets_at: 7 }]);
    await insert(db, [{ resets_at: 7, used: 2, key_hash: 'k2' }]);
    const many = Array.from({ length: 200 }, (_, at) => `k${at}`);
    expect(await usedAmong(db, ['k1'], 9)).toEqual([{ used: 1 }]);
    expect(await usedAmong(db, ['k2'], 9)).toEqual([{ used: 2 }]);
    expect(await usedAmong(db, ['k2', 'k1'], 1)).toEqual([{ used: 1 }]);
    expect(await usedAmong(db, many, 9)).toEqual([{ used: 1 }, { used: 2 }]);
  });
});
