import isEqual from 'fast-deep-equal';
import type { FieldChanges, Op, Patch, Splice } from '../api';
import { collections, type CollectionName } from '../documents';
import { changeBetween, changesBetween } from '../markdown';

type Fields = Record<string, unknown>;

/** A replaced stretch longer than this may be separate edits, with untouched text between them. */
const longestSingleEdit = 200;

/** What turns one document into the other, field by field. */
export function fieldChanges(before: object, after: object): FieldChanges {
  const [old, current] = [fieldsOf(before), fieldsOf(after)];
  const changes: FieldChanges = {};
  for (const [name, value] of current) {
    const was = old.get(name);
    if (isEqual(was, value)) continue;
    if (typeof was === 'string' && typeof value === 'string') {
      (changes.text ??= {})[name] = splicesBetween(was, value);
    } else (changes.set ??= {})[name] = value;
  }
  for (const name of old.keys()) if (!current.has(name)) (changes.unset ??= []).push(name);
  return changes;
}

export function withFieldChanges<T extends object>(before: object, changes: FieldChanges): T {
  const fields = fieldsOf({ ...before, ...changes.set });
  for (const name of changes.unset ?? []) fields.delete(name);
  for (const [name, splices] of Object.entries(changes.text ?? {})) {
    const was = fields.get(name);
    fields.set(name, spliced(typeof was === 'string' ? was : '', splices));
  }
  return Object.fromEntries(fields) as T;
}

export function patchBetween(before: object, after: object): Patch {
  return { ...fieldChanges(before, after), check: documentChecksum(after) };
}

/** Undefined unless the result is the very document that the patch was made for. */
export function patched<T extends object>(before: object, patch: Patch): T | undefined {
  const after = withFieldChanges<T>(before, patch);
  return documentChecksum(after) === patch.check ? after : undefined;
}

/** What an op's patch is applied to: its document, or for a version the one that it is a version of. */
export function patchSourceOf(
  { collection, docId }: Pick<Op, 'collection' | 'docId'>,
  fields: object = {},
): [CollectionName, string] {
  const { history } = collections[collection];
  const ownerId = history && (fields as Fields)[history.idField];
  return history && typeof ownerId === 'string' ? [history.of, ownerId] : [collection, docId];
}

/** 32-bit FNV-1a over UTF-16 code units, in base 36. It guards against faults, not forgery. */
export function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}

function documentChecksum(doc: object): string {
  return checksum(JSON.stringify([...fieldsOf(doc)].sort(([a], [b]) => (a < b ? -1 : 1))));
}

function fieldsOf(doc: object): Map<string, unknown> {
  return new Map(Object.entries(doc).filter(([, value]) => value !== undefined));
}

function splicesBetween(before: string, after: string): Splice[] {
  const { start, end, text } = changeBetween(before, after);
  if (Math.min(end - start, text.length) <= longestSingleEdit) return [[start, end - start, text]];
  return changesBetween(before.slice(start, end), text).map((inner) => [
    start + inner.start,
    inner.end - inner.start,
    inner.text,
  ]);
}

function spliced(text: string, splices: Splice[]): string {
  let [result, from] = ['', 0];
  for (const [start, removed, added] of splices) {
    result += text.slice(from, start) + added;
    // Never backwards, or a few splices could multiply a long text.
    from = Math.max(from, start + removed);
  }
  return result + text.slice(from);
}
