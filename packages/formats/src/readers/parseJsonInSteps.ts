import { parseJson } from '@notebook/model';
import { Unreadable } from '../Skip';

/** The objects in `{ "notes": [{ … }] }` start at this depth. */
const recordDepth = 2;

/**
 * `JSON.parse` of ten years' notes would stall the screen, so each record of the top-level arrays is
 * parsed as it arrives. One that is no JSON becomes null, and costs the others nothing.
 */
export async function parseJsonInSteps(pieces: AsyncIterable<string>): Promise<unknown> {
  const records: unknown[] = [];
  const open: string[] = [];
  let outline = '';
  let record: string | null = null;
  let inString = false;
  let escapedAt = -1;

  for await (const piece of pieces) {
    const marks = /["\\{}[\]]/g;
    let taken = 0;
    while (marks.test(piece)) {
      const at = marks.lastIndex - 1;
      const mark = piece[at]!;
      if (at === escapedAt) continue;
      if (mark === '\\') escapedAt = at + 1;
      else if (mark === '"') inString = !inString;
      else if (inString) continue;
      else if (mark === '{' || mark === '[') {
        if (open.length === recordDepth && open.join('') + mark === '{[{') {
          outline += `${piece.slice(taken, at)}{"record":${records.length}}`;
          [record, taken] = ['', at];
        }
        open.push(mark);
      } else if (open.pop() && record !== null && open.length === recordDepth) {
        records.push(parseJson(record + piece.slice(taken, at + 1)) ?? null);
        [record, taken] = [null, at + 1];
      }
    }
    if (record === null) outline += piece.slice(taken);
    else record += piece.slice(taken);
    escapedAt -= piece.length;
  }

  const json = parseJson<object>(outline);
  if (!json) throw new Unreadable('damaged');
  if (Array.isArray(json)) return json;
  for (const items of Object.values(json).filter(Array.isArray)) {
    items.forEach((item, at) => item?.record >= 0 && (items[at] = records[item.record]));
  }
  return json;
}
