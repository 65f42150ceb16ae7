import type Joi from 'joi';
import { documentLimits, patchMismatch, type Op, type Refusal } from '../api';
import { collections, type CollectionName, type PersonalDocument } from '../documents';
import type { Label } from '../notes';
import { nameKey } from '../text';
import { hasMoreValuesThan, storageProblem } from './jsonProblems';

/** What an op would store. */
export interface Content {
  /** With its defaults filled in and its text cleaned. Null for a deletion. */
  doc: PersonalDocument | null;
  /** `doc` as JSON, without the fields that the server sets. */
  body: string | null;
  /** The bytes of `body`. */
  size: number;
  /** Its unique name, or in a history the id of the document that it is a version of. */
  lookupKey: string | null;
}

/** An op after all the checks that need nothing stored, so that they hold no lock. */
export type CheckedOp = Op & { target: string } & (
    { content: Content; refusal?: undefined } | { content?: undefined; refusal: Refusal }
  );

type Validate = (schema: Joi.Schema, value: unknown) => Joi.ValidationResult;

const byJoi: Validate = (schema, value) => schema.validate(value);
const deletion: Content = { doc: null, body: null, size: 0, lookupKey: null };
const utf8 = new TextEncoder();

export function targetOf(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

/** A patch that fits has been made a payload before this. */
export function checkOp(sent: Op, validate: Validate = byJoi): CheckedOp {
  const { opId, collection, docId, op, baseRev, payload } = sent;
  const target = targetOf(collection, docId);
  const verdict = op === 'delete' ? { content: deletion } : checkPayload(sent, validate);
  return { opId, collection, docId, op, baseRev, payload, target, ...verdict };
}

function checkPayload({ collection, docId, payload, patch }: Op, validate: Validate) {
  if (patch) {
    const message = 'The patch does not fit; send the whole document';
    return { refusal: { status: 409, code: patchMismatch, message } };
  }
  const { schema, serverFields = {} } = collections[collection];
  if (typeof payload !== 'object' || payload === null || Array.isArray(payload)) {
    return invalid('"payload" must be an object');
  }
  if (hasMoreValuesThan(documentLimits.values, payload)) return tooLarge('values');
  const named = payload.id === undefined ? { ...payload, id: docId } : payload;
  if (named.id !== docId) return invalid('"payload.id" is not the id of the document');
  const { value: doc, error } = validate(schema, named);
  if (error) return invalid(error.message);
  // For the fields that the schema does not know, and so has not cleaned.
  const problem = storageProblem(doc);
  if (problem) return invalid(`The document ${problem}`);

  const stored: Record<string, unknown> = { ...doc };
  for (const field in serverFields) stored[field] = undefined;
  const body = JSON.stringify(stored);
  const size = utf8.encode(body).length;
  if (size > documentLimits.bytes) return tooLarge('bytes');
  return { content: { doc, body, size, lookupKey: lookupKeyOf(collection, doc) } };
}

function invalid(message: string): { refusal: Refusal } {
  return { refusal: { status: 422, code: 'invalid-document', message: message.slice(0, 300) } };
}

function tooLarge(limit: 'values' | 'bytes'): { refusal: Refusal } {
  const message = `A document holds at most ${documentLimits[limit]} ${limit}`;
  return { refusal: { status: 413, code: 'too-large', message } };
}

export function lookupKeyOf(collection: CollectionName, doc: PersonalDocument): string | null {
  const { uniqueNames, history } = collections[collection];
  if (history) return doc[history.idField as 'id'];
  const { name, mergedInto } = doc as Label;
  return uniqueNames && !mergedInto ? nameKey(name) : null;
}
