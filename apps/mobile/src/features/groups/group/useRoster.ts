import type { GroupStore } from '@notebook/client';
import type { Roster } from '@notebook/model';
import { useEffect } from 'react';

/** Keeps a group's members fresh while it is mounted. Call it in an observer. */
export function useRoster({ roster }: GroupStore): Roster | null {
  useEffect(() => roster.watch(), [roster]);
  return roster.value;
}
