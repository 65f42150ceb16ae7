import { collections, type CheckedOp, type PushReply, type PushRequest } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { hasRoom } from '../../../foundations/disk';
import { Allowance } from '../quota/Allowance';
import { BatchWrite } from './BatchWrite';
import { requireKnownHead } from './knownWrites';
import { AppliedOps } from '../log/AppliedOps';
import type { DocumentHooks } from '../DocumentHooks';
import { pruneHistory } from './pruneHistory';
import { quotaOf } from '../quota/quota';
import { roomForWords } from '../quota/roomForWords';
import { ServerFields } from '../ServerFields';
import { exchangeRefills } from '../refills/exchangeRefills';
import { StagedDocuments } from './StagedDocuments';
import { writeInSlices } from './writeInSlices';
import { WriteLog } from './WriteLog';

/** The one way in for personal documents. It resolves only once the writes are on disk. */
export function writeDocuments(
  context: Context,
  hooks: DocumentHooks,
  ownerId: string,
  request: PushRequest & { device: string },
): Promise<PushReply> {
  return writeInSlices(context, ownerId, request, (slice, checked) =>
    writeAtOnce(context, hooks, ownerId, slice, checked),
  );
}

function writeAtOnce(
  context: Context,
  hooks: DocumentHooks,
  ownerId: string,
  request: PushRequest & { device: string },
  ops: CheckedOp[],
): Promise<PushReply> {
  return context.transaction(async (tx) => {
    const log = await WriteLog.open(tx, ownerId);
    await requireKnownHead(tx, ownerId, log, request.head);
    const caughtUp = request.after !== undefined && (request.after ?? '0') === String(log.seq);
    const staged = new StagedDocuments(tx, ownerId);
    await staged.load(ops);
    const appliedOps = await AppliedOps.read(tx, ownerId, request.device, ops);
    const serverFields = await ServerFields.read(hooks, tx, ownerId, ops);
    const room = await roomForWords(tx, log, ops, quotaOf(context.settings, log.quotaMb), hooks);
    const allowance = new Allowance(tx, log, room, hasRoom(context.settings));
    const batch = new BatchWrite(log, staged, appliedOps, serverFields, allowance);

    const results = [];
    for (const op of ops) results.push(await batch.decide(op));

    await exchangeRefills(tx, log, appliedOps.made, request.ops, results);

    const changed = [...staged.changed.values()];
    if (changed.length > 0) {
      await staged.save();
      await log.save();
      await pruneHistory(tx, ownerId, changed, appliedOps);
      await appliedOps.save();
      const withPhotos = changed.filter((row) => staged.mayConcernPhotos(row));
      await hooks.followMentions(context, tx, ownerId, withPhotos);
      await hooks.documentsWritten(context, tx, ownerId, batch.written);
    }
    // A resent op counts too: the instance that applied it may have died before saying so.
    if (results.some(({ applied }, at) => applied && !collections[ops[at]!.collection].history)) {
      context.live.publish(tx, [ownerId], { type: 'account', head: log.head });
    }
    return { results, head: log.head, ...(caughtUp && { cursor: String(log.seq) }) };
  });
}
