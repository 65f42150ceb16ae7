import Joi from 'joi';
import { Unreadable } from '../Skip';

// Apps leave out a field, or write null, where it has no value.
export const text = Joi.string().allow('').empty(null).default('');
export const flag = Joi.boolean().truthy(1).falsy(0).empty(null).default(false);

export function listOf(item: Joi.SchemaLikeWithoutArray): Joi.ArraySchema {
  return Joi.array().items(item).empty(null).default([]);
}

export function fieldsOf<T>(schema: Joi.ObjectSchema<T>, json: unknown): T {
  const result = schema.validate(json ?? null, { allowUnknown: true });
  if (result.error) throw new Unreadable('broken', result.error.details[0]?.path.join('.'));
  return result.value;
}
