import { collectionNames, collections, idSchema, type CollectionName } from '@notebook/model';
import Joi from 'joi';
import { errorSchema } from '../../../foundations/http';
import {
  flag,
  listOf,
  pageResponse,
  text,
  textOrNull,
} from '../../../foundations/http/responseParts';

const anyDocument = Joi.object().allow(null);

const resultSchema = Joi.object({ opId: text, applied: flag, rev: textOrNull, doc: anyDocument });

export const singleWriteResponse = resultSchema.keys({ head: textOrNull });

const refill = Joi.object({ includes: listOf(text), copyOf: textOrNull });

export const pushResponse = Joi.object({
  results: listOf(resultSchema.keys({ refusal: errorSchema, refill })),
  cursor: Joi.string(),
  head: textOrNull,
});

const change = Joi.object({
  collection: text.valid(...collectionNames),
  docId: idSchema.required(),
  rev: text,
  doc: anyDocument.required(),
});

export const changesResponse = Joi.object({
  changes: listOf(change),
  cursor: text,
  more: flag,
  head: textOrNull,
});

export const knownResponse = Joi.object({
  revs: listOf(text),
  opIds: listOf(text),
  head: textOrNull,
});

export function listResponse(collection: CollectionName): Joi.Schema {
  return pageResponse(collections[collection].schema);
}
