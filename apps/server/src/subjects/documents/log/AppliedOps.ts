import { prepared, shortLists } from '../../../foundations/db';
import type { Db, Place, Places, Transaction } from '../../../foundations/db';
import type { AppliedOpRow } from '../DocumentTables';
import { markOfDevice, opIdsFrom, withOp } from './rememberedOps';

const find = prepared((db, ownerId: Place<string>, opIds: Place<string>[]) =>
  db
    .selectFrom('applied_ops')
    .select(['op_id', 'target'])
    .where('owner_id', '=', ownerId)
    .where('op_id', 'in', opIds),
);

const insert = prepared((db, rows: Places<AppliedOpRow>[]) =>
  db.insertInto('applied_ops').values(rows),
);

const remove = prepared((db, ownerId: Place<string>, opIds: Place<string>[]) =>
  db.deleteFrom('applied_ops').where('owner_id', '=', ownerId).where('op_id', 'in', opIds),
);

/** The target of each of these ops that is remembered as applied. */
export async function knownOps(
  db: Db,
  ownerId: string,
  opIds: string[],
): Promise<Map<string, string>> {
  const targets = new Map<string, string>();
  for (const some of shortLists(opIds)) {
    for (const { op_id, target } of await find(db, ownerId, some)) targets.set(op_id, target);
  }
  return targets;
}

/** Which ops of one device's batch were applied, and which earlier ones it need not keep. */
export class AppliedOps {
  /** The revisions made in this batch, by op. */
  readonly made = new Map<string, string>();
  private readonly forgotten: string[] = [];

  private constructor(
    private readonly tx: Transaction,
    private readonly ownerId: string,
    private readonly mark: string,
    private readonly targets: Map<string, string>,
  ) {}

  static async read(
    tx: Transaction,
    ownerId: string,
    device: string,
    ops: { opId: string }[],
  ): Promise<AppliedOps> {
    const opIds = ops.map(({ opId }) => opId);
    return new AppliedOps(tx, ownerId, markOfDevice(device), await knownOps(tx, ownerId, opIds));
  }

  targetOf(opId: string): string | undefined {
    return this.targets.get(opId);
  }

  /** Takes the document's `ops`, and gives what they become. */
  add({ opId, target }: { opId: string; target: string }, rev: string, earlier: string): string {
    const { ops, forgotten } = withOp(earlier, this.mark, opId);
    this.targets.set(opId, target);
    this.made.set(opId, rev);
    this.forgotten.push(...forgotten);
    return ops;
  }

  /** For the `ops` of a version that is gone. Another device may still be waiting for its answer. */
  forgetOwn(ops: string): void {
    this.forgotten.push(...opIdsFrom(ops, this.mark).filter((opId) => !this.targets.has(opId)));
  }

  async save(): Promise<void> {
    const { tx, ownerId: owner_id, targets } = this;
    const rows = [...this.made.keys()].map((op_id) => ({
      owner_id,
      op_id,
      target: targets.get(op_id)!,
    }));
    for (const some of shortLists(rows)) await insert(tx, some);
    for (const some of shortLists(this.forgotten)) await remove(tx, owner_id, some);
  }
}
