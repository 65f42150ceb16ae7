/// <reference lib="es2024.string" />
import { documentLimits } from '@notebook/model';

/** Why a parsed JSON value is unsafe to store in either database, or null. */
export function storageProblem(value: unknown, depth = 0): string | null {
  if (typeof value === 'string') {
    const storable = value.isWellFormed() && !value.includes('\0');
    return storable ? null : 'holds NUL or half of a surrogate pair';
  }
  if (typeof value !== 'object' || value === null) return null;
  if (depth === documentLimits.nesting) return `nests deeper than ${documentLimits.nesting} levels`;
  for (const key in value) {
    const problem = storageProblem(key) ?? storageProblem(value[key as never], depth + 1);
    if (problem) return problem;
  }
  return null;
}
