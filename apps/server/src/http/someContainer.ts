/** Whether any object or array in a parsed JSON value passes `test`, however deeply it nests. */
export function someContainer(
  value: unknown,
  test: (container: object, values: unknown[]) => boolean,
): boolean {
  const unopened = [value];
  while (unopened.length > 0) {
    const next = unopened.pop();
    if (typeof next !== 'object' || next === null) continue;
    const values: unknown[] = Array.isArray(next) ? next : Object.values(next);
    if (test(next, values)) return true;
    for (const inner of values) if (typeof inner === 'object') unopened.push(inner);
  }
  return false;
}

/** Ask before a joi schema, which checks every item of a list before its length. */
export function hasMoreValuesThan(limit: number, value: unknown): boolean {
  let count = 0;
  return someContainer(value, (_, values) => (count += values.length) > limit);
}
