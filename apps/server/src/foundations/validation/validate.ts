import type Joi from 'joi';
import { cleanCheck, type CleanCheck } from './cleanCheck';

const checks = new WeakMap<Joi.Schema, CleanCheck>();

/**
 * As `schema.validate`. Joi would take much of an upload's time, only to find nothing to refuse or
 * fill in. So it sees only what a quick check, made from the same schema, cannot vouch for.
 */
export function validate<T>(schema: Joi.Schema<T>, value: unknown): Joi.ValidationResult<T> {
  if (!checks.has(schema)) checks.set(schema, checkFor(schema));
  return checks.get(schema)!(value)
    ? { value: value as T, error: undefined }
    : schema.validate(value);
}

function checkFor(schema: Joi.Schema): CleanCheck {
  try {
    return cleanCheck(schema.describe());
  } catch {
    // Joi cannot describe all that it can check: `failover('')`, for one.
    return () => false;
  }
}
