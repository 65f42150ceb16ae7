import { collectionNames, collections, idSchema, type CollectionName } from '@notebook/model';
import Joi from 'joi';
import { errorSchema } from '../http';

// These describe the API for OpenAPI. Tests hold real replies against them.

const text = Joi.string().required();
const textOrNull = text.allow(null);
const flag = Joi.boolean().required();
const anyDocument = Joi.object().allow(null);

const resultSchema = Joi.object({ opId: text, applied: flag, rev: textOrNull, doc: anyDocument });

export const singleWriteReply = resultSchema.keys({ head: textOrNull });

export const pushReply = Joi.object({
  results: Joi.array()
    .items(resultSchema.keys({ refusal: errorSchema }))
    .required(),
  cursor: Joi.string(),
  head: textOrNull,
});

const change = Joi.object({
  collection: text.valid(...collectionNames),
  docId: idSchema.required(),
  rev: text,
  doc: anyDocument.required(),
});

export const changesReply = Joi.object({
  changes: Joi.array().items(change).required(),
  cursor: text,
  more: flag,
  head: textOrNull,
});

const texts = Joi.array().items(Joi.string()).required();

export const knownReply = Joi.object({ revs: texts, opIds: texts, head: textOrNull });

export function listReply(collection: CollectionName): Joi.Schema {
  return Joi.object({
    items: Joi.array().items(collections[collection].schema).required(),
    next: textOrNull,
  });
}
