import isEqual from 'fast-deep-equal';
import { mergeFields } from '../merge';
import { collections, type CollectionName, type Documents, type FindDocument } from './collections';
import type { PersonalDocument } from './personalDocument';

/** Null is a document that was deleted, or that this side never had. */
export interface DocumentVersions<T> {
  base: T | null;
  local: T | null;
  remote: T | null;
}

export interface MergedDocument<T> {
  doc: T | null;
  /**
   * - `plain`: only one side had anything to say.
   * - `merged`: both had, and `doc` holds both.
   * - `returned`: an edit beat a delete.
   * - `overflow`: both would not fit. `doc` is the server's, and the caller keeps the device's too.
   */
  outcome: 'plain' | 'merged' | 'returned' | 'overflow';
}

export function mergeDocuments<C extends CollectionName>(
  collection: C,
  { base, local, remote }: DocumentVersions<Documents[C]>,
  find: FindDocument,
): MergedDocument<Documents[C]> {
  const plain = (doc: Documents[C] | null) => ({ doc, outcome: 'plain' as const });
  if (isSameContent(collection, local, remote)) return plain(remote);
  if (isSameContent(collection, local, base)) return plain(remote);
  if (isSameContent(collection, remote, base)) return plain(local);
  if (isDeleted(local) && isDeleted(remote)) return plain(remote);
  if (!local || !remote) return { doc: local ?? remote, outcome: 'returned' };

  const { merge, afterMerge, blank } = collections[collection];
  const localIsLater = local.updatedAt > remote.updatedAt;
  const versions = { base: base ?? blank?.(), local, remote };
  const fields = mergeFields(versions, localIsLater, merge);
  const merged = afterMerge?.(fields, find, versions) ?? fields;
  // A copy that was too large already stays as it is, and is dealt with where it was made.
  if (sizeProblem(collection, merged) && !sizeProblem(collection, local)) {
    return { doc: remote, outcome: 'overflow' };
  }
  return { doc: merged, outcome: isDeleted(local) || isDeleted(remote) ? 'returned' : 'merged' };
}

/** Equal but for `updatedAt` and what the server sets, neither of which is anyone's edit. */
export function isSameContent<C extends CollectionName>(
  collection: C,
  a: Documents[C] | null,
  b: Documents[C] | null,
): boolean {
  if (a === b || !a || !b) return a === b;
  const ignored = { ...collections[collection].serverFields, updatedAt: '' };
  return isEqual({ ...a, ...ignored }, { ...b, ...ignored });
}

/** Gone, or a note that waits out its undo. */
export function isDeleted(doc: PersonalDocument | null | undefined): boolean {
  return !doc || ('deletedAt' in doc && doc.deletedAt !== null);
}

/** Says which limit the document passes, if any. */
export function sizeProblem(collection: CollectionName, doc: PersonalDocument): string | undefined {
  const { error } = collections[collection].schema.validate(doc, { abortEarly: false });
  return error?.details.find(({ type }) => type === 'string.max' || type === 'array.max')?.message;
}
