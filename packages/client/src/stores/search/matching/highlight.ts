import {
  findTerms,
  referenceSpan,
  scanNote,
  spansOverlap,
  styleLine,
  type ScannedNote,
  type TextRange,
} from '@notebook/model';
import { foldForSearch, soughtPassages, type Query } from './query';
import { searchedBody } from './searchedBody';

export interface TextPiece {
  text: string;
  isMatch: boolean;
}

export interface Matches {
  ranges: TextRange[];
  /** The one that the result's row shows, or -1. Words go before citations. */
  best: number;
}

// A row shows about 45 characters, so the match has to come early in the snippet.
const mostBeforeMatch = 24;
const mostAfterMatch = 120;
const leastAround = 8;

export function highlight(text: string, terms: readonly string[]): TextPiece[] {
  return piecesOf(text, { start: 0, end: text.length }, findTerms(text, terms));
}

/** Where a note's body holds what was searched for: the words, and the citations of the passage. */
export function matchesIn(note: ScannedNote, query: Query): Matches {
  const body = searchedBody(note.body);
  const terms = markedTerms(query);
  const ranges = joinRanges([...findTerms(body, terms), ...citationsIn(note, query)]);
  const [rarest] = query.terms;
  const byWord = rarest
    ? ranges.findIndex(({ start, end }) => foldForSearch(body.slice(start, end)).includes(rarest))
    : -1;
  return { ranges, best: byWord >= 0 ? byWord : ranges.findIndex((each) => isTelling(body, each)) };
}

/** A name is marked whole or by its longest word, or "the prodigal son" would mark every "reason". */
export function markedTerms({ terms, named }: Query): string[] {
  if (!named) return terms;
  const longest = terms.find((term) => named.terms.includes(term));
  return [
    named.terms.join(' '),
    ...terms.filter((term) => term === longest || !named.terms.includes(term)),
  ];
}

/** The plain words around the body's best match, if it has one. */
export function snippetOf(note: ScannedNote, query: Query): TextPiece[] | null {
  const { ranges: matches, best } = matchesIn(note, query);
  const first = matches[best];
  if (!first) return null;
  const body = searchedBody(note.body);
  const line = lineAround(body, first);
  const [from, to] = [first.start - line.start, first.end - line.start + mostAfterMatch];
  const text = body.slice(line.start, line.end);
  const wordStart = text.indexOf(' ', from - mostBeforeMatch) + 1;
  const start = from <= mostBeforeMatch ? 0 : wordStart > 0 ? Math.min(wordStart, from) : from;
  const end = /[\udc00-\udfff]/.test(text[to] ?? '') ? to + 1 : to;
  const pieces = styleLine(text, undefined, start, end).spans.flatMap((span) => {
    const shown = {
      start: line.start + Math.max(span.start, start),
      end: line.start + Math.min(span.end, end),
    };
    return span.mark ? [] : piecesOf(body, shown, matches);
  });
  return start > 0 ? [{ text: '…', isMatch: false }, ...pieces] : pieces;
}

function citationsIn(note: ScannedNote, query: Query): TextRange[] {
  const wanted = soughtPassages(query).map(referenceSpan);
  if (wanted.length === 0) return [];
  const [, ...found] = scanNote(note);
  let next = 0;
  return note.body.split('\n').flatMap((line, at) => {
    const offset = next;
    next += line.length + 1;
    return found[at]!.filter(({ reference }) =>
      wanted.some((span) => spansOverlap(span, referenceSpan(reference))),
    ).map(({ start, end }) => ({ start: offset + start, end: offset + end }));
  });
}

/** A line that is little more than the citation says nothing that the row does not. */
function isTelling(body: string, match: TextRange): boolean {
  const { start, end } = lineAround(body, match);
  return end - start - (match.end - match.start) > leastAround;
}

function lineAround(text: string, { start, end }: TextRange): TextRange {
  const lineEnd = text.indexOf('\n', end);
  return { start: text.lastIndexOf('\n', start) + 1, end: lineEnd < 0 ? text.length : lineEnd };
}

function piecesOf(text: string, within: TextRange, matches: TextRange[]): TextPiece[] {
  const pieces: TextPiece[] = [];
  let next = within.start;
  const takeUpTo = (position: number, isMatch: boolean) => {
    const end = Math.min(position, within.end);
    if (end > next) pieces.push({ text: text.slice(next, end), isMatch });
    next = Math.max(next, end);
  };
  for (const { start, end } of matches) {
    if (start >= within.end) break;
    takeUpTo(start, false);
    takeUpTo(end, true);
  }
  takeUpTo(within.end, false);
  return pieces;
}

/** In order, with those that overlap made one. */
function joinRanges(ranges: TextRange[]): TextRange[] {
  const joined: TextRange[] = [];
  for (const { start, end } of ranges.sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}
