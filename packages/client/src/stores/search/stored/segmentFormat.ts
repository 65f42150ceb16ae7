import type { Span } from '@notebook/model';

/**
 * What was derived from some notes, as one stored value that never changes. Each note has a mark,
 * one character, so that a set of notes is a string and nothing need be built when it is read.
 */
export interface StoredSegment {
  ids: string[];
  /** Of each note, the edition that was read. */
  editions: string[];
  /** Of each note, as `packSpans` gives them. */
  spans: string[];
  /** By book: the notes on it, then those on each chapter, with a space between. */
  books: Record<string, string>;
  /** By label id, the notes that have it. */
  labels: [id: string, marks: string][];
  /** A line for each folded word: the word, a space, and the notes that hold it. */
  words: string;
}

export const notesPerSegment = 200;

const firstMark = '!'.charCodeAt(0);

export const everyMark = Array.from({ length: notesPerSegment }, (_, at) =>
  String.fromCharCode(firstMark + at),
);

export function positionOf(mark: string): number {
  return mark.charCodeAt(0) - firstMark;
}

/** Each passage's start and length. */
export function packSpans(spans: readonly Span[]): string {
  return spans.map(({ from, to }) => `${from.toString(36)} ${(to - from).toString(36)}`).join(' ');
}

export function unpackSpans(packed: string): Span[] {
  const numbers = packed.split(' ');
  const spans = [];
  for (let at = 1; at < numbers.length; at += 2) {
    const from = parseInt(numbers[at - 1]!, 36);
    spans.push({ from, to: from + parseInt(numbers[at]!, 36) });
  }
  return spans;
}

// Any choice of letters finds the same notes: a term with other signs is checked against the text.
const word = /[a-z\d'\u00c0-\u1fff\u3040-\ud7ff-]+/g;

export function wordsIn(folded: string): string[] {
  return folded.match(word) ?? [];
}
