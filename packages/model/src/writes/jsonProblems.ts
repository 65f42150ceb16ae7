import { documentLimits } from '../api';
import { cleanText } from '../text';

/** Why a parsed JSON value is unsafe to store in either database, or null. */
export function storageProblem(value: unknown): string | null {
  const { nesting } = documentLimits;
  if (nestsDeeperThan(nesting, value)) return `nests deeper than ${nesting} levels`;
  return holdsUnstorableText(value) ? 'holds NUL or half of a surrogate pair' : null;
}

/** Ask before a joi schema, which checks every item of a list before its length. */
export function hasMoreValuesThan(limit: number, value: unknown): boolean {
  const unopened = [value];
  for (let count = 0; unopened.length > 0;) {
    const values = valuesIn(unopened.pop());
    if ((count += values.length) > limit) return true;
    for (const inner of values) if (typeof inner === 'object') unopened.push(inner);
  }
  return false;
}

export function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || valuesIn(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

function holdsUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return cleanText(value) !== value;
  if (typeof value !== 'object' || value === null) return false;
  const keys = Array.isArray(value) ? [] : Object.keys(value);
  return keys.some(holdsUnstorableText) || valuesIn(value).some(holdsUnstorableText);
}

function valuesIn(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Array.isArray(value) ? value : Object.values(value);
}
