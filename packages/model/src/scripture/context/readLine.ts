import type { Language } from '../../text';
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

const digit = /\d/;
const none: never[] = [];

/** Most lines hold no number, so those are passed over as cheaply as can be. */
export function readLines(text: string, language: Language): Line[] {
  const spellsNumbers = spelledNumbersIn(text).length > 0;
  return text
    .split('\n')
    .map((line) =>
      spellsNumbers || digit.test(line)
        ? readLine(line, language)
        : { text: line, named: none, doubted: none, mentions: none },
    );
}

export function readLine(text: string, language: Language): Line {
  const scan = proseScan(text, language);
  const doubted: FoundReference[] = [];
  const named = scanText(scan, doubted);
  return { text, named, doubted, mentions: findMentions(scan, named, doubted) };
}
