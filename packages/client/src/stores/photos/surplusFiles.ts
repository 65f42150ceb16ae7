import type { Mentions } from './Mentions';
import { dayMs, type HeldFile, type PhotoFiles } from './PhotoFiles';

export const cacheBytes = 200 * 1024 * 1024;

/** How long a file that no text here names may lie unused. The server has all but the unsent. */
const idleMs = { unsent: 180 * dayMs, other: 30 * dayMs };

/** The files to evict, which never include one that was added here and is still named. */
export function surplusFiles(
  files: PhotoFiles,
  mentions: Mentions,
  { keepsAll, now }: { keepsAll: boolean; now: number },
): string[] {
  const isKept = (name: string, { state, usedAt }: HeldFile) =>
    mentions.isNamed(name)
      ? keepsAll || files.isAdded(name)
      : state === 'unsent' && now - usedAt < idleMs.unsent;
  const cached = [...files.held].filter(([name, file]) => !isKept(name, file));
  let room = cacheBytes;
  return cached
    .reverse()
    .sort(([, a], [, b]) => b.usedAt - a.usedAt)
    .filter(([name, { size, usedAt }]) => {
      const isStale = !mentions.isNamed(name) && now - usedAt > idleMs.other;
      return isStale || (room -= size) < 0;
    })
    .map(([name]) => name);
}
