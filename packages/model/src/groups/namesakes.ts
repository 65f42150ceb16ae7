import { foldText } from '../text';
import type { Person } from './group';

/** The ids of those whose name reads the same as another's. */
export function namesakesAmong(people: Iterable<Person>): Set<string> {
  const names = new Map(Array.from(people, ({ id, displayName }) => [id, displayName]));
  const firstWith = new Map<string, string>();
  const namesakes = new Set<string>();
  for (const [id, displayName] of names) {
    const name = foldText(displayName).trim().replace(/\s+/g, ' ');
    const first = firstWith.get(name);
    if (first) namesakes.add(first).add(id);
    else firstWith.set(name, id);
  }
  return namesakes;
}

/** Tells a namesake apart, and is the same for everyone who sees them. */
export function markOfNamesake(id: string): string {
  return `#${id.slice(-4).toUpperCase()}`;
}
