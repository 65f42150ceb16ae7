import type { Op, PushReply, PushRequest } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import { ApiError } from '../../../foundations/http';
import { sliceLimits } from '../../../foundations/limits';

const largestReply = 32_000_000;

/** Writes a large batch as several short transactions, with other people's in between. */
export async function writeInSlices<Request extends PushRequest>(
  context: Context,
  ownerId: string,
  request: Request,
  write: (slice: Request) => Promise<PushReply>,
): Promise<PushReply> {
  const results: PushReply['results'] = [];
  let { head, after } = request;
  let replySize = 0;
  for (const ops of slicesOf(request.ops)) {
    const work = () => write({ ...request, head, after, ops });
    if (ops.length === request.ops.length) return context.turns.take(ownerId, work);
    const reply = await context.writeSlice(ownerId, work);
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

function* slicesOf(ops: Op[]): Generator<Op[]> {
  let slice: Op[] = [];
  let bytes = 0;
  for (const op of ops) {
    if (slice.length === sliceLimits.rows || bytes >= sliceLimits.bytes) {
      yield slice;
      [slice, bytes] = [[], 0];
    }
    slice.push(op);
    bytes += JSON.stringify(op).length;
  }
  yield slice;
}
