import { anchored, letter, spaces } from './characters';
import { numberWord } from './numberWords';

/** A number with a word before it: the only place where a reference can start. */
export interface Candidate {
  word: string;
  gap: string;
  at: number;
}

const wordAndGap = `(${letter}{1,20})([.,:#º°*_(${spaces}]{0,7})`;
const digitAfterWord = new RegExp(`\\d(?<=${wordAndGap}\\d)`, 'g');
const numberWordAt = anchored(`(?<=${wordAndGap})${numberWord}`, 'i');

// Numbers in words count only after the words for chapter, verse and psalm. Searching for
// these endings is many times quicker than a pattern that looks for the number words themselves.
const endings = ['hapter ', 'ulo ', 'salm ', 'almo ', 'erse ', 'erso '];

/** In text order. Native searches do the skipping, since phones run no JIT. */
export function candidatesIn(text: string): Candidate[] {
  const candidates: Candidate[] = [];
  digitAfterWord.lastIndex = 0;
  for (let match; (match = digitAfterWord.exec(text));) {
    candidates.push({ word: match[1]!, gap: match[2]!, at: match.index });
  }
  const spelled = spelledNumbersIn(text);
  return spelled.length > 0 ? [...candidates, ...spelled].sort((a, b) => a.at - b.at) : candidates;
}

export function spelledNumbersIn(text: string): Candidate[] {
  const candidates: Candidate[] = [];
  for (const ending of endings) {
    for (let at = text.indexOf(ending); at >= 0; at = text.indexOf(ending, at + 1)) {
      const match = numberWordAt(text, at + ending.length);
      if (match) candidates.push({ word: match[1]!, gap: match[2]!, at: match.index });
    }
  }
  return candidates;
}
