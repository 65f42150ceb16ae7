import isEqual from 'fast-deep-equal';
import type { MergeRule, Versions } from './Versions';

/** What to do with a field that both sides changed. Without a rule, the later side's stands. */
export type FieldRules<T> = { [K in keyof T]?: MergeRule<T[K], T> };

/** Goes by the fields that are there, so those of a newer app are carried through. */
export function mergeFields<T extends object>(
  wholes: Versions<T>,
  localIsLater: boolean,
  rules: FieldRules<T> = {},
): T {
  const { base, local, remote } = wholes;
  const merged = { ...local, ...remote };
  for (const field of Object.keys(merged) as (keyof T)[]) {
    const versions = { base: base?.[field], local: local[field], remote: remote[field] };
    const rule = (Object.hasOwn(rules, field) && rules[field]) || takeLater;
    if (isEqual(versions.local, versions.base)) merged[field] = versions.remote;
    else if (isEqual(versions.remote, versions.base)) merged[field] = versions.local;
    else merged[field] = rule(versions, localIsLater, wholes);
    if (merged[field] === undefined) delete merged[field];
  }
  return merged;
}

export function takeLater<T>({ local, remote }: Versions<T>, localIsLater: boolean): T {
  return localIsLater ? local : remote;
}
