import { randomUUID } from 'node:crypto';
import type { TestCaller } from './TestCaller';

/** An op for `POST /changes`, from a path such as `notes/n1`. A null `payload` deletes. */
export function opFor(path: string, payload: unknown, baseRev: string | null = null) {
  const [collection, docId] = path.split('/');
  const op = payload === null ? 'delete' : 'upsert';
  return { opId: randomUUID(), collection, docId, op, baseRev, payload };
}

export async function push(caller: TestCaller, ...ops: object[]) {
  const { status, body } = await caller.post('/changes', { head: null, ops });
  if (status !== 200) throw new Error(`The batch was refused: ${body.code}`);
  return body.results;
}

/** Follows the cursor to the end of the feed. */
export async function pullAll(caller: TestCaller, { after = '', limit = 1000 } = {}) {
  const pages = [];
  do {
    const cursor: string = pages.at(-1)?.cursor ?? after;
    pages.push((await caller.get(`/changes?after=${cursor}&limit=${limit}`)).body);
  } while (pages.at(-1).more);
  const { cursor, head } = pages.at(-1);
  return { changes: pages.flatMap((page) => page.changes), pages, cursor, head };
}
