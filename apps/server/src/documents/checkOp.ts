import { collections, documentLimits, nameKey } from '@notebook/model';
import type {
  CollectionName,
  Label,
  Note,
  NoteVersion,
  Op,
  PersonalDocument,
  Refusal,
} from '@notebook/model';
import { hasMoreValuesThan, nestingProblem, textProblem } from '../http';
import type { DocumentRow } from './DocumentTables';
import { isSameJson } from './isSameJson';

type Content = Pick<DocumentRow, 'updated_at' | 'lookup_key' | 'size' | 'body'>;

export interface Accepted {
  refusal?: undefined;
  content: Content;
  /** False if the schema filled in or changed anything. */
  asSent: boolean;
  /** A note's `sharedGroupIds` as sent. They are not stored. */
  sentGroupIds?: string[];
}

type Verdict = Accepted | { refusal: Refusal };

/** An op after all the checks that need no database, so that they hold no lock. */
export interface CheckedOp extends Omit<Op, 'op' | 'payload'> {
  target: string;
  verdict: Verdict;
}

const noContent: Content = { updated_at: '', lookup_key: null, size: 0, body: null };

export function targetOf(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

export function checkOp(op: Op): CheckedOp {
  const { opId, collection, docId, baseRev } = op;
  return {
    opId,
    collection,
    docId,
    baseRev,
    target: targetOf(collection, docId),
    verdict: judge(op),
  };
}

function judge({ op, collection, docId, payload }: Op): Verdict {
  if (op === 'delete') return { content: noContent, asSent: true };
  if (typeof payload !== 'object' || payload === null || Array.isArray(payload)) {
    return refuse('"payload" must be an object');
  }
  if (hasMoreValuesThan(documentLimits.values, payload)) {
    return refuse(`A document holds at most ${documentLimits.values} values`, 413, 'too-large');
  }
  const named = payload.id === undefined ? { ...payload, id: docId } : payload;
  if (named.id !== docId) return refuse('"payload.id" is not the id of the document');
  const { value: doc, error } = collections[collection].schema.validate(named);
  if (error) return refuse(error.message);
  const tooDeep = nestingProblem(doc);
  if (tooDeep) return refuse(`The document ${tooDeep}`);

  const body = JSON.stringify(collection === 'notes' ? { ...doc, sharedGroupIds: undefined } : doc);
  // For the fields that the schema has not cleaned. In JSON, what cannot be stored is an escape.
  const unstorable = body.includes('\\u') && textProblem(doc);
  if (unstorable) return refuse(`The document ${unstorable}`);
  const size = Buffer.byteLength(body);
  if (size > documentLimits.bytes) {
    return refuse(`A document holds at most ${documentLimits.bytes} bytes`, 413, 'too-large');
  }
  const content = { updated_at: doc.updatedAt, lookup_key: lookupKey(collection, doc), size, body };
  const sentGroupIds = collection === 'notes' ? (doc as Note).sharedGroupIds : undefined;
  return { content, asSent: isSameJson(doc, payload), sentGroupIds };
}

function refuse(message: string, status = 422, code = 'invalid-document'): Verdict {
  return { refusal: { status, code, message: message.slice(0, 300) } };
}

function lookupKey(collection: CollectionName, doc: PersonalDocument): string | null {
  const { uniqueNames, history } = collections[collection];
  if (history) return (doc as NoteVersion).noteId;
  const { name, mergedInto } = doc as Label;
  return uniqueNames && !mergedInto ? nameKey(name) : null;
}
