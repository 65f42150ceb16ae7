import { randomInt } from 'node:crypto';
import type { Seat } from '../access';

export interface FeedCursor {
  seq: number;
  readsSeq: number;
  /** Set when a page ended among shares that changed together. */
  shareId?: string;
}

/** Word of a removed share is kept for this many of a group's changes. An older cursor is void. */
export const changesRemembered = 20_000;

export function newEpoch(): number {
  return randomInt(2 ** 40);
}

export function writeCursor(seat: Seat, stop?: { seq: number; id: string }): string {
  const { epoch, reads_seq, seq } = seat;
  return [epoch, reads_seq, ...(stop ? [stop.seq, stop.id] : [seq])].join('.');
}

/** Null for a cursor that this membership cannot go on from. */
export function readCursor(seat: Seat, text: string): FeedCursor | null {
  const [, epoch, readsSeq, seq, shareId] = /^(\d+)\.(\d+)\.(\d+)(?:\.(.+))?$/.exec(text) ?? [];
  const cursor = { seq: Number(seq), readsSeq: Number(readsSeq), shareId };
  const isPast = cursor.seq <= seat.seq && cursor.readsSeq <= seat.reads_seq;
  const isRemembered = cursor.seq >= seat.seq - changesRemembered;
  return Number(epoch) === seat.epoch && isPast && isRemembered ? cursor : null;
}
