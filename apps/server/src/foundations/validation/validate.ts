import type Joi from 'joi';
import { cleanCheck, type CleanCheck } from './cleanCheck';

const checks = new WeakMap<Joi.Schema, CleanCheck>();

/**
 * As `schema.validate`. Joi would take a third of an upload's time, to find nothing to refuse or
 * fill in. So it sees only what a quick check, made from the same schema, cannot vouch for.
 */
export function validate<T>(schema: Joi.Schema<T>, value: unknown): Joi.ValidationResult<T> {
  if (!checks.has(schema)) checks.set(schema, cleanCheck(schema.describe()));
  return checks.get(schema)!(value) ? { value: value as T, error: undefined } : schema.validate(value);
}
