import {
  checkOp,
  type CheckedOp,
  type Op,
  type PushReply,
  type PushRequest,
} from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { ApiError } from '../../../foundations/http';
import { sliceLimits, type SliceLimits } from '../../../foundations/limits';
import { validate } from '../../../foundations/validation/validate';

const largestReply = 32_000_000;

/** Writes a large batch as several short transactions, with other people's in between. */
export async function writeInSlices<Request extends PushRequest>(
  context: Context,
  ownerId: string,
  request: Request,
  write: (slice: Request, checked: CheckedOp[]) => Promise<PushReply>,
): Promise<PushReply> {
  const results: PushReply['results'] = [];
  let { head, after } = request;
  let replySize = 0;

  function writeNext() {
    const left = request.ops.slice(results.length);
    const checked = checkSlice(left, context.turns.sliceLimitsFor(ownerId));
    return write({ ...request, head, after, ops: left.slice(0, checked.length) }, checked);
  }

  const isShort = isOneSlice(request.ops);
  while (results.length < request.ops.length) {
    const reply = await (isShort
      ? context.turns.take(ownerId, writeNext)
      : context.writeSlice(ownerId, writeNext));
    if (reply.results.length === request.ops.length) return reply;
    results.push(...reply.results);
    // There is no cursor once another device has written in between.
    ({ head, cursor: after } = reply);
    replySize += JSON.stringify(reply.results).length;
    requireSmallReply(replySize);
  }
  return { results, head, ...(after && { cursor: after }) };
}

export function requireSmallReply(size: number): void {
  if (size <= largestReply) return;
  throw new ApiError(413, 'too-large', 'The reply would be too large; send fewer ops');
}

function isOneSlice(ops: Op[]): boolean {
  let bytes = 0;
  const leavesRoom = (op: Op) => (bytes += JSON.stringify(op).length) < sliceLimits.bytes;
  return ops.length <= sliceLimits.rows && ops.slice(0, -1).every(leavesRoom);
}

/** As many of the first ops as make a slice. */
function checkSlice(ops: Op[], limits: SliceLimits): CheckedOp[] {
  const slice: CheckedOp[] = [];
  let bytes = 0;
  for (const op of ops) {
    const checked = checkOp(op, validate);
    if (slice.push(checked) === Math.min(limits.rows, ops.length)) break;
    bytes += checked.content && !op.refill ? checked.content.size : JSON.stringify(op).length;
    if (bytes >= limits.bytes) break;
  }
  return slice;
}
