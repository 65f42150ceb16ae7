import type { Versions } from './Versions';

/** Both sides' additions and removals. */
export function mergeSet({ base = [], local, remote }: Versions<string[]>): string[] {
  const [inBase, inLocal] = [new Set(base), new Set(local)];
  const kept = remote.filter((member) => inLocal.has(member) || !inBase.has(member));
  return [...new Set([...kept, ...local.filter((member) => !inBase.has(member))])];
}

export function mergeSetBy<T>(keyOf: (member: T) => string): (versions: Versions<T[]>) => T[] {
  return ({ base, local, remote }) => {
    const byKey = new Map([...local, ...remote].map((member) => [keyOf(member), member]));
    const keys = { base: base?.map(keyOf), local: local.map(keyOf), remote: remote.map(keyOf) };
    return mergeSet(keys).map((key) => byKey.get(key)!);
  };
}
