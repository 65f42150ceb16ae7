import { cleanText, documentLimits } from '@notebook/model';

const deepestNesting = documentLimits.nesting;

/** Why a parsed JSON value is unsafe to store in either database, or null. */
export function storageProblem(value: unknown, depth = 0): string | null {
  if (typeof value === 'string') {
    return cleanText(value) === value ? null : 'holds NUL or half of a surrogate pair';
  }
  if (typeof value !== 'object' || value === null) return null;
  if (depth === deepestNesting) return `nests deeper than ${deepestNesting} levels`;
  for (const key in value) {
    const problem = storageProblem(key) ?? storageProblem(value[key as never], depth + 1);
    if (problem) return problem;
  }
  return null;
}
