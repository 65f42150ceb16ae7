import { idSchema, nestsDeeperThan, documentLimits, patched, patchSourceOf } from '@notebook/model';
import type { Op, PersonalDocument } from '@notebook/model';
import { prepared, type Db, type Place } from '../../../foundations/db';
import { documentsIn } from '../documentQueries';
import { withServerFields } from '../ServerFields';
import type { SharingHooks } from '../SharingHooks';

/** Patches are small, so one request could otherwise have a whole notebook read and rewritten. */
const mostPatchedBytes = 2_000_000;

const bodyOf = prepared(
  (db, ownerId: Place<string>, collection: Place<Op['collection']>, id: Place<string>) =>
    documentsIn(db, ownerId, collection).select('body').where('id', '=', id),
);

/**
 * Makes whole documents of the patches that fit. The others stay as they are, to be refused.
 * It needs no lock: the check vouches for the result, whatever is written meanwhile.
 */
export async function expandPatches(
  db: Db,
  sharing: SharingHooks,
  ownerId: string,
  ops: Op[],
): Promise<Op[]> {
  let bytesRead = 0;

  async function expand({ patch, ...op }: Op): Promise<Op | undefined> {
    if (bytesRead > mostPatchedBytes || nestsDeeperThan(documentLimits.nesting, patch!.set)) return;
    const [collection, id] = patchSourceOf(op, patch!.set);
    if (id !== op.docId && idSchema.validate(id).error) return;
    const body = (await bodyOf(db, ownerId, collection, id))[0]?.body;
    if (!body) return;
    bytesRead += body.length;
    const [source] = await withServerFields(sharing, db, ownerId, collection, [JSON.parse(body)]);
    const payload = patched<PersonalDocument>(source, patch!);
    return payload && { ...op, payload };
  }

  const expanded: Op[] = [];
  for (const op of ops) expanded.push((op.patch && (await expand(op))) ?? op);
  return expanded;
}
