import type { CollectionName, PersonalDocument } from '../documents';

export interface ApiErrorBody {
  code: string;
  message: string;
}

/** The past of a document whose revisions a restore has taken from the server. */
export interface Refill {
  /** Revisions that the document grew out of. */
  includes: string[];
  /** The lost revision that it equals, if nobody has changed it since. */
  copyOf: string | null;
}

/** Positions count UTF-16 code units in the text as it was. */
export type Splice = [start: number, removed: number, added: string];

export interface FieldChanges {
  /** In text order. */
  text?: Record<string, Splice[]>;
  set?: Record<string, unknown>;
  unset?: string[];
}

export interface Patch extends FieldChanges {
  /** Of the whole document that it makes. */
  check: string;
}

/** The refusal of a patch that does not make the document that it says. Send that whole. */
export const patchMismatch = 'patch-mismatch';

/** The most fields that each part of a patch may name, and the most splices in each. */
export const patchLimit = 100;

export interface Op {
  opId: string;
  collection: CollectionName;
  docId: string;
  op: 'upsert' | 'delete';
  baseRev: string | null;
  payload?: PersonalDocument | null;
  /** In place of the payload. */
  patch?: Patch;
  refill?: Refill;
}

export interface Refusal extends ApiErrorBody {
  status: number;
  /** With `name-taken`: the tag or speaker that has the name. */
  existingId?: string;
}

export interface OpResult {
  opId: string;
  applied: boolean;
  rev: string | null;
  /** The document as it now stands: null once deleted, left out when it is what was sent. */
  doc?: PersonalDocument | null;
  refusal?: Refusal;
  /** For an op with a `refill` that was not applied: the past of `doc`. */
  refill?: Refill;
}

export interface PushRequest {
  head: string | null;
  ops: Op[];
  /** The device's cursor; null before its first pull. */
  after?: string | null;
  /** Tells whose ops these are, across sessions. The session, if it is left out. */
  device?: string;
}

export interface PushReply {
  results: OpResult[];
  /** Given when `after` was the end of the feed, so the device need not pull its own writes. */
  cursor?: string;
  head: string | null;
}

export interface Change {
  collection: CollectionName;
  docId: string;
  rev: string;
  doc: PersonalDocument | null;
}

export interface ChangesPage {
  changes: Change[];
  cursor: string;
  more: boolean;
  head: string | null;
}

/** Asked after `unknown-head`: which of a device's revisions and ops survived the restore. */
export interface KnownRequest {
  revs: string[];
  opIds: string[];
}

export interface KnownReply extends KnownRequest {
  head: string | null;
}

export interface Page<T> {
  items: T[];
  next: string | null;
}

/** A batch or a page stops near `bytes`. One past `ops` or `values` is refused. */
export const batchLimits = { ops: 500, bytes: 1_000_000, values: 300_000 } as const;

/** For a whole document, the fields that the server does not know included. */
export const documentLimits = { bytes: 2_000_000, values: 20_000, nesting: 16 } as const;

/** The most revisions that a `Refill` may name. */
export const refillLimit = 100;

/** The most revisions, and the most ops, that one `KnownRequest` may ask about. */
export const knownLimit = 100_000;
