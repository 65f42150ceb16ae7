import { collectionNames, collections, idSchema, type CollectionName } from '@notebook/model';
import Joi from 'joi';
import { errorSchema } from '../http';
import { flag, listOf, pageReply, text, textOrNull } from '../http/replyParts';

const anyDocument = Joi.object().allow(null);

const resultSchema = Joi.object({ opId: text, applied: flag, rev: textOrNull, doc: anyDocument });

export const singleWriteReply = resultSchema.keys({ head: textOrNull });

const refill = Joi.object({ includes: listOf(text), copyOf: textOrNull });

export const pushReply = Joi.object({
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

export const changesReply = Joi.object({
  changes: listOf(change),
  cursor: text,
  more: flag,
  head: textOrNull,
});

export const knownReply = Joi.object({ revs: listOf(text), opIds: listOf(text), head: textOrNull });

export function listReply(collection: CollectionName): Joi.Schema {
  return pageReply(collections[collection].schema);
}
