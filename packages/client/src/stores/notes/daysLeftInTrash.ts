import { dayInMs, type Timestamp } from '@notebook/model';

export const daysInTrash = 30;

export function daysLeftInTrash(deletedAt: Timestamp, now: number): number {
  const left = Math.ceil(daysInTrash - (now - Date.parse(deletedAt)) / dayInMs);
  return Math.max(0, Math.min(daysInTrash, left));
}
