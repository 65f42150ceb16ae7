import { documentLimits } from '@notebook/model';

/** Asked before the schema, which would check every item of a list before its length. */
export function hasTooManyValues(payload: object): boolean {
  const unopened = [payload];
  let count = 0;
  for (let next = unopened.pop(); next; next = unopened.pop()) {
    const values: unknown[] = Array.isArray(next) ? next : Object.values(next);
    count += values.length;
    if (count > documentLimits.values) return true;
    for (const value of values) if (typeof value === 'object' && value) unopened.push(value);
  }
  return false;
}
