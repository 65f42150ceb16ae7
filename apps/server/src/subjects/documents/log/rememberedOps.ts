import { hash } from 'node:crypto';

// A document's `ops` are the ops that wrote it and may yet be sent again, oldest first, with a
// space between them. Each is the mark of its device, and then its id.
const markLength = 8;
/** Whoever sent them, for programs that share a session or retry out of turn. */
const alwaysKept = 6;
/** So that few writes pay for a removal. */
const forgottenAtOnce = 6;
const mostKept = 100;

export function markOfDevice(device: string): string {
  return hash('sha256', device, 'base64url').slice(0, markLength);
}

/**
 * A device makes no new op for a document until its last is answered. So only each device's last
 * can be waiting for an answer, and that one is kept however long the device stays away.
 */
export function withOp(
  ops: string,
  mark: string,
  opId: string,
): { ops: string; forgotten: string[] } {
  const all = [...entriesIn(ops), mark + opId];
  if (all.length < alwaysKept + forgottenAtOnce) return { ops: all.join(' '), forgotten: [] };
  const lastOfDevice = new Set(new Map(all.map((entry) => [markIn(entry), entry])).values());
  const kept = all
    .filter((entry, at) => lastOfDevice.has(entry) || at >= all.length - alwaysKept)
    .slice(-mostKept);
  return { ops: kept.join(' '), forgotten: all.filter((entry) => !kept.includes(entry)).map(idIn) };
}

export function opIdsFrom(ops: string, mark: string): string[] {
  return entriesIn(ops).flatMap((entry) => (markIn(entry) === mark ? idIn(entry) : []));
}

const entriesIn = (ops: string) => (ops ? ops.split(' ') : []);
const markIn = (entry: string) => entry.slice(0, markLength);
const idIn = (entry: string) => entry.slice(markLength);
