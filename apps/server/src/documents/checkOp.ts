import { collections, documentLimits, nameKey } from '@notebook/model';
import type {
  CollectionName,
  Label,
  NoteVersion,
  Op,
  PersonalDocument,
  Refusal,
} from '@notebook/model';
import { hasMoreValuesThan, storageProblem } from '../http';
import type { DocumentRow } from './DocumentTables';
import { isSameJson } from './isSameJson';

type Content = Pick<DocumentRow, 'updated_at' | 'lookup_key' | 'size' | 'body'>;

export interface Accepted {
  refusal?: undefined;
  doc: PersonalDocument | null;
  content: Content;
  asSent: boolean;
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
  if (op === 'delete') return { doc: null, content: noContent, asSent: true };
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
  // The schema has cleaned the text that it knows. This covers the fields that it does not.
  const problem = storageProblem(doc);
  if (problem) return refuse(`The document ${problem}`);

  const body = JSON.stringify(collection === 'notes' ? { ...doc, sharedGroupIds: undefined } : doc);
  const size = Buffer.byteLength(body);
  if (size > documentLimits.bytes) {
    return refuse(`A document holds at most ${documentLimits.bytes} bytes`, 413, 'too-large');
  }
  const content = { updated_at: doc.updatedAt, lookup_key: lookupKey(collection, doc), size, body };
  return { doc, content, asSent: isSameJson(doc, payload) };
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
