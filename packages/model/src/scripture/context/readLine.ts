import type { Language } from '../../text';
import type { PsalmNumbering } from '../psalms/psalmNumbering';
import { spelledNumbersIn } from '../scanner/candidates';
import { proseScan } from '../scanner/Scan';
import { scanText, type FoundReference } from '../scanner/scanText';
import { findMentions } from './findMentions';
import type { Mention } from './Mention';

/** All that a line says by itself, so it stays true while other lines change. */
export interface Line {
  text: string;
  named: FoundReference[];
  /** Books and numbers that were taken for prose, as in "Lunch with John 12:30". */
  doubted: FoundReference[];
  mentions: Mention[];
}

const none: never[] = [];

export function readLines(text: string, language: Language, psalms?: PsalmNumbering): Line[] {
  const starts = numberStarts(text);
  let [lineStart, next] = [0, 0];
  return text.split('\n').map((line) => {
    const inLine: number[] = [];
    while (next < starts.length && starts[next]! < lineStart + line.length)
      inLine.push(starts[next++]! - lineStart);
    lineStart += line.length + 1;
    return readLine(line, language, psalms, inLine);
  });
}

export function readLine(
  text: string,
  language: Language,
  psalms?: PsalmNumbering,
  starts = numberStarts(text),
): Line {
  if (starts.length === 0) return { text, named: none, doubted: none, mentions: none };
  const scan = proseScan(text, language, psalms);
  const doubted: FoundReference[] = [];
  const named = scanText(scan, doubted);
  return { text, named, doubted, mentions: findMentions(scan, starts, named, doubted) };
}

/** In order. Without a JIT, ten native searches are much quicker than one pattern. */
function numberStarts(text: string): number[] {
  const starts = spelledNumbersIn(text).map(({ at }) => at);
  for (const digit of '0123456789') {
    for (let at = text.indexOf(digit); at >= 0; at = text.indexOf(digit, at + 1)) {
      const before = text[at - 1] ?? ' ';
      if (before < '0' || before > '9') starts.push(at);
    }
  }
  return starts.sort((a, b) => a - b);
}
