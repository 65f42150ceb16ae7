import { patchMismatch, type Refusal } from '../api';
import { collections, type CollectionName } from '../documents';
import type { CheckedOp, Content } from './checkOp';

/** What is stored that bears on one op. */
export interface Standing {
  /** The target that an op of this id was applied to, if one was. */
  appliedTo: string | undefined;
  rev: string | null;
  /** Whether the op is a version of a document that was never written. */
  isStray: boolean;
  /** The document of the op's collection that has this unique name. */
  holderOfName(key: string): string | undefined;
}

/** Either something to store, or an answer that changes nothing. */
export type WriteDecision =
  { store: Content } | { store?: undefined; applied: boolean; refusal?: Refusal };

/** The document that an op writes a version of, if it does. */
export function versionedBy({ collection, content }: CheckedOp): [CollectionName, string] | null {
  const { history } = collections[collection];
  return history && content?.lookupKey ? [history.of, content.lookupKey] : null;
}

/** The one rule for taking a write, for the server and for its stand-in on a device. */
export function decideWrite(op: CheckedOp, standing: Standing): WriteDecision {
  const { history, uniqueNames } = collections[op.collection];
  if (standing.appliedTo === op.target) return { applied: true };
  if (standing.appliedTo) {
    const message = 'This opId was already used for another document';
    return { applied: false, refusal: { status: 422, code: 'op-reused', message } };
  }
  // Devices do not pull history, so they have no revision of it to name.
  const isStale = op.baseRev !== standing.rev && !history;
  // A stale patch would be just as stale whole.
  if (isStale && (!op.refusal || op.refusal.code === patchMismatch)) return { applied: false };
  if (op.refusal) return { applied: false, refusal: op.refusal };
  if (standing.isStray) {
    const message = 'Write the document before its versions';
    return { applied: false, refusal: { status: 404, code: 'not-found', message } };
  }

  const name = uniqueNames && op.content.lookupKey;
  const existingId = name && standing.holderOfName(name);
  if (existingId && existingId !== op.docId) {
    const message = 'Another one has that name';
    return { applied: false, refusal: { status: 409, code: 'name-taken', message, existingId } };
  }
  return { store: op.content };
}
