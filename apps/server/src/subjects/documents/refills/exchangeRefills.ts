import { includesRevision, refillLimit, targetOf, withRevision } from '@notebook/model';
import type { Op, OpResult } from '@notebook/model';
import { shortLists, type Transaction } from '../../../foundations/db';
import type { RefillRow } from '../DocumentTables';
import { knownRevs } from '../writing/knownWrites';
import type { WriteLog } from '../writing/WriteLog';

/**
 * After a restore, only the devices know what the lost revisions were. This keeps what a written
 * refill says of its past, and adds it to the result of one that came too late.
 */
export async function exchangeRefills(
  tx: Transaction,
  log: WriteLog,
  written: ReadonlyMap<string, string>,
  ops: Op[],
  results: OpResult[],
): Promise<void> {
  const refills = ops.flatMap(({ opId, collection, docId, refill }, at) =>
    refill ? { opId, target: targetOf(collection, docId), refill, result: results[at]! } : [],
  );
  if (refills.length === 0) return;
  const { ownerId } = log;
  const targets = refills.map(({ target }) => target);
  const rows = await readRefills(tx, ownerId, targets);
  const named = refills.flatMap(({ refill, result }) => (result.applied ? [] : refill.includes));
  const surviving = new Set(await knownRevs(tx, ownerId, log, named));
  const changed = new Map<string, RefillRow>();

  for (const { opId, target, refill, result } of refills) {
    const row = changed.get(target) ?? rows.get(target);
    const included: string[] = row ? JSON.parse(row.includes) : [];
    const rev = written.get(opId);
    if (!result.applied) {
      result.refill = {
        includes: [...included, ...refill.includes.filter((own) => surviving.has(own))],
        copyOf: row?.rev === result.rev ? row.copy_of : null,
      };
    } else if (rev === result.rev) {
      const includes = JSON.stringify(refill.includes.reduce(withLostRevision, included));
      changed.set(target, { owner_id: ownerId, target, rev, includes, copy_of: refill.copyOf });
    }
  }
  await writeRefills(tx, [...changed.values()]);
}

function withLostRevision(revs: string[], rev: string) {
  return includesRevision(revs, rev) ? revs : withRevision(revs, rev, refillLimit);
}

async function readRefills(tx: Transaction, ownerId: string, targets: string[]) {
  const rows = await tx
    .selectFrom('refills')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('target', 'in', targets)
    .execute();
  return new Map(rows.map((row) => [row.target, row]));
}

async function writeRefills(tx: Transaction, rows: RefillRow[]) {
  for (const some of shortLists(rows)) {
    await tx
      .insertInto('refills')
      .values(some)
      .onConflict((conflict) =>
        conflict.columns(['owner_id', 'target']).doUpdateSet(({ ref }) => ({
          rev: ref('excluded.rev'),
          includes: ref('excluded.includes'),
          copy_of: ref('excluded.copy_of'),
        })),
      )
      .execute();
  }
}
