import {
  batchLimits,
  collectionNames,
  idSchema,
  knownLimit,
  patchLimit,
  refillLimit,
} from '@notebook/model';
import type { KnownRequest, Op, PushRequest } from '@notebook/model';
import Joi from 'joi';
import { pageQuerySchema } from '../../../foundations/http';
import type { ListQuery } from '../reading/listDocuments';
import type { ChangesQuery } from '../reading/readChanges';

export const largestWriteRequest = 8_000_000;

const token = Joi.string().pattern(/^[!-~]{1,128}$/);
const rev = token.allow(null).default(null);

// A payload is checked by itself, so that a bad one refuses one op and not its batch.
const opFields = { opId: token.required(), baseRev: rev, payload: Joi.any() };

export const headParameter = token.empty('').default(null);

export const documentParams = Joi.object<{ id: string }>({ id: idSchema.required() });

export const singleWriteSchema = Joi.object<
  Pick<Op, 'opId' | 'baseRev' | 'payload'> & Pick<PushRequest, 'head'>
>({ ...opFields, head: rev }).unknown();

const count = Joi.number().integer().min(0).required();
const splice = Joi.array().ordered(count, count, Joi.string().min(0).required());

const patch = Joi.object({
  text: Joi.object()
    .max(patchLimit)
    .pattern(Joi.string(), Joi.array().max(patchLimit).items(splice)),
  set: Joi.object().max(patchLimit),
  unset: Joi.array().max(patchLimit).items(Joi.string()),
  check: token.required(),
});

export const pushSchema = Joi.object<PushRequest>({
  head: rev,
  after: token.allow(null),
  device: token,
  ops: Joi.array()
    .min(1)
    .max(batchLimits.ops)
    .items(
      Joi.object({
        ...opFields,
        collection: Joi.string()
          .valid(...collectionNames)
          .required(),
        docId: idSchema.required(),
        op: Joi.string().valid('upsert', 'delete').required(),
        patch,
        refill: Joi.object({
          includes: Joi.array().max(refillLimit).items(token).required(),
          copyOf: rev,
        }).unknown(),
      }).unknown(),
    )
    .required(),
}).unknown();

const tokens = Joi.array().max(knownLimit).items(token).default([]);

export const knownSchema = Joi.object<KnownRequest>({ revs: tokens, opIds: tokens });

export const changesQuerySchema = (pageQuerySchema(batchLimits.ops) as Joi.ObjectSchema).keys({
  after: Joi.number().integer().min(0).empty('').default(0),
  head: headParameter,
  recent: Joi.number().integer().min(0).max(100).empty('').default(0),
}) as Joi.ObjectSchema<ChangesQuery>;

export const listQuerySchema = pageQuerySchema(100).append<ListQuery>({
  ownerId: Joi.string().empty(''),
  sort: Joi.string().valid('-updatedAt', 'updatedAt').default('-updatedAt'),
});
