import { shownText } from './editing/readLine';

/** A preacher's pace, which is slower than talk. */
const wordsPerMinute = 130;

/** How many words a note's text has, marks and list numbers aside, and about how long they take to say. */
export function speakingLength(markdown: string): { words: number; minutes: number } {
  const pieces = markdown.split('\n').flatMap((line) => shownText(line).split(/[\s—]+/));
  const words = pieces.filter((piece) => /[\p{L}\p{N}]/u.test(piece)).length;
  return { words, minutes: Math.max(Math.min(words, 1), Math.round(words / wordsPerMinute)) };
}
