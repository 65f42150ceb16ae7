import { photoIdsIn, readPhotoLine } from '../../photos';
import { foldText } from '../../text';
import { forEachGap, matchLines, type LinePair } from '../matchLines';
import type { Sentence } from './splitSentences';
import { sharedHead, wordsOf } from './words';

/** From the first index up to the second. */
export type Range = [number, number];

/** Sentences of the old text, and what they became: one each, unless split or joined. */
export interface Link {
  before: Range;
  after: Range;
}

type Sentences = readonly Sentence[];
type Matcher = (a: Sentences, b: Sentences) => LinePair[];

/** A word in more of the sentences than this tells none apart, and would cost quadratic time. */
const mostPlaces = 16;

/** From the surest to the least sure. Each searches only between the matches of those before it. */
const matchers: Matcher[] = [
  matchBy(({ text, line }) => text && line.marker + text),
  matchBy(({ text }) => text),
  matchBy(({ text }) => readPhotoLine(text)?.id ?? ''),
  matchAlike,
  matchBy(({ text }) => foldText(text.slice(0, 3))),
  matchBy(({ text, line }) => (text ? '' : `${line.marker}\n`)),
  (a, b) => (a.length === 1 && b.length === 1 && a[0]!.text && b[0]!.text ? [[0, 0]] : []),
];

/** In order. A sentence without a link was deleted, or is new. */
export function linkSentences(before: Sentences, after: Sentences): Link[] {
  const links = match(before, after, 0).map(([i, j]): Link => ({
    before: [i, i + 1],
    after: [j, j + 1],
  }));
  links.forEach((link, index) => {
    const [previous, next] = [links[index - 1], links[index + 1]];
    const [old, changed] = [before[link.before[0]]!.text, after[link.after[0]]!.text];
    if (old === changed || (readPhotoLine(old) && readPhotoLine(changed))) return;
    const roomBefore: Range = [previous?.before[1] ?? 0, next?.before[0] ?? before.length];
    const roomAfter: Range = [previous?.after[1] ?? 0, next?.after[0] ?? after.length];
    widen(after, link.after, roomAfter, before.slice(...link.before));
    widen(before, link.before, roomBefore, after.slice(...link.after));
  });
  return links;
}

function match(a: Sentences, b: Sentences, level: number): LinePair[] {
  const matcher = matchers[level];
  if (!matcher || a.length === 0 || b.length === 0) return [];
  const pairs: LinePair[] = [];
  const found = matcher(a, b).filter(
    ([i, j]) => mayBecome(a[i]!, b[j]!) && mayBecome(b[j]!, a[i]!),
  );
  forEachGap(found, [a.length, b.length], (from, to, isLast) => {
    if (from[0] < to[0] && from[1] < to[1]) {
      const between = match(a.slice(from[0], to[0]), b.slice(from[1], to[1]), level + 1);
      for (const [i, j] of between) pairs.push([from[0] + i, from[1] + j]);
    }
    if (!isLast) pairs.push(to);
  });
  return pairs;
}

/** One photo is no edit of another, however alike their lines are. */
function mayBecome(from: Sentence, to: Sentence): boolean {
  const photo = readPhotoLine(from.text);
  return !photo || photoIdsIn(to.text).includes(photo.id);
}

function matchBy(keyOf: (sentence: Sentence) => string): Matcher {
  return (a, b) => matchKeys(a.map(keyOf), b.map(keyOf));
}

/** An empty key matches nothing. */
function matchKeys(a: string[], b: string[]): LinePair[] {
  const placesIn = (keys: string[]) => keys.map((_, at) => at).filter((at) => keys[at]);
  const [inA, inB] = [placesIn(a), placesIn(b)];
  return matchLines(a.filter(Boolean), b.filter(Boolean)).map(([i, j]) => [inA[i]!, inB[j]!]);
}

/** Pairs those that share half the words of the shorter, the most alike first. */
function matchAlike(a: Sentences, b: Sentences): LinePair[] {
  const places = new Map<string, number[]>();
  const wordsInB = b.map(({ text }, j) => {
    const words = [...new Set(wordsOf(text))];
    for (const word of words) if (!places.get(word)?.push(j)) places.set(word, [j]);
    return words;
  });
  const isTelling = (word: string) => (places.get(word)?.length ?? 0) <= mostPlaces;
  const sizesInB = wordsInB.map((words) => words.filter(isTelling).length);
  const candidates: { i: number; j: number; score: number; head: number }[] = [];
  a.forEach(({ text }, i) => {
    const words = [...new Set(wordsOf(text))].filter(isTelling);
    const shared = new Map<number, number>();
    for (const word of words) {
      for (const j of places.get(word) ?? []) shared.set(j, (shared.get(j) ?? 0) + 1);
    }
    shared.forEach((count, j) => {
      if (2 * count < Math.min(words.length, sizesInB[j]!)) return;
      // Keeping the old words counts for more than adding few.
      const score = (2 * count) / words.length + count / sizesInB[j]!;
      candidates.push({ i, j, score, head: sharedHead(text, b[j]!.text) });
    });
  });
  candidates.sort(
    (x, y) => y.score - x.score || y.head - x.head || Math.abs(x.i - x.j) - Math.abs(y.i - y.j),
  );
  const [keysInA, keysInB] = [a.map(() => ''), b.map(() => '')];
  for (const { i, j } of candidates) {
    if (!keysInA[i] && !keysInB[j]) keysInA[i] = keysInB[j] = `${i}`;
  }
  return matchKeys(keysInA, keysInB);
}

/** Takes in the neighbours that are mostly made of words which `whole` has and the range lacks. */
function widen(sentences: Sentences, range: Range, room: Range, whole: Sentences): void {
  const missing = new Map<string, number>();
  const count = (words: string[], by: number) => {
    for (const word of words) missing.set(word, (missing.get(word) ?? 0) + by);
  };
  for (const { text } of whole) count(wordsOf(text), 1);
  for (const { text } of sentences.slice(...range)) count(wordsOf(text), -1);
  const takes = (index: number) => {
    const sentence = sentences[index]!;
    if (!whole.some((other) => mayBecome(sentence, other))) return false;
    const words = wordsOf(sentence.text);
    const isPart = 2 * words.filter((word) => missing.get(word)! > 0).length > words.length;
    if (isPart) count(words, -1);
    return isPart;
  };
  // A sentence may be parted by an empty line too.
  const past = (index: number, step: number) =>
    sentences[index]?.text === '' ? index + step : index;
  for (let at; (at = past(range[1], 1)) < room[1] && takes(at);) range[1] = at + 1;
  for (let at; (at = past(range[0] - 1, -1)) >= room[0] && takes(at);) range[0] = at;
}
