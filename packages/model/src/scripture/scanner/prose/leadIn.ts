import type { Scan } from '../Scan';
import { anchored, foldWord, letter, letters, spaces } from '../characters';
import { andWord } from '../connectives';
import {
  conjunctions,
  determiners,
  occasions,
  personCues,
  personLinks,
  placeCues,
  pointers,
  readingVerbs,
  rosters,
  studyNouns,
  topicLinks,
} from '../words';

/** What the words before a name make of it. */
export type LeadIn =
  /** It opens a line, a sentence or a bracket. */
  | 'opening'
  /** "read", "cf.", or another reference just before. */
  | 'reading'
  /** "if", "what", "until" */
  | 'clause'
  | 'study'
  | 'pointer'
  | 'person'
  /** "rehearsal", "lunch" */
  | 'occasion'
  | 'place'
  | 'determiner'
  | 'number'
  | 'other';

const tokenBefore = anchored(`(?<=(${letter}{1,20}|\\d)([.:,/]?[${spaces}*_]{1,4}))`);
const listGap = new RegExp(`^[^${letters}\\d\\n\\r.]*(?:(?:${andWord})[${spaces}]+)?$`, 'i');

export function leadInOf({ text, floor }: Scan, nameStart: number): LeadIn {
  if (floor > 0 && nameStart - floor < 8 && listGap.test(text.slice(floor, nameStart)))
    return 'reading';
  let at = nameStart;
  // A gift goes "to" a person, but "the son of Luke 15" and "a meeting on John 4" name books.
  let mayBePerson = true;
  // "Rua de São João 15" is an address, but "drawing on Daniel 7" is none.
  let mayBePlace = true;
  for (let skipped = 0; skipped < 3; skipped++) {
    const match = tokenBefore(text, at);
    if (!match) return skipped === 0 ? 'opening' : 'other';
    const word = foldWord(match[1]!);
    const mark = match[2]![0]!;
    // A full stop after a short word may only abbreviate it: "cf.", "Av.".
    if (mark === '.' && word.length > 4) return 'opening';
    const isPersonCue =
      mayBePerson &&
      mark !== ':' &&
      mark !== ',' &&
      (personCues.has(word) || (skipped > 0 && occasions.has(word)));
    if (readingVerbs.has(word) && !(isPersonCue && skipped > 0)) return 'reading';
    if (studyNouns.has(word)) return 'study';
    if (rosters.has(word)) return 'person';
    if (skipped === 0 && occasions.has(word)) return 'occasion';
    if (mark === ':') return 'opening';
    if (mayBePlace && placeCues.has(word)) return 'place';
    if (mark === ',') return word <= '9' ? 'number' : 'other';
    if (isPersonCue) return 'person';
    if (skipped === 0 && pointers.has(word)) return 'pointer';
    if (skipped === 0 && (conjunctions.has(word) || word.endsWith('ly'))) return 'clause';
    mayBePlace &&= /^(?:d[eoa]|del|sao|san|santo|st|saint|dom|don|dr|padre)$/.test(word);
    mayBePerson &&= !topicLinks.has(word);
    if (!personLinks.has(word) && !topicLinks.has(word)) {
      if (mark === '.') return 'opening';
      if (skipped > 0) return 'other';
      return word <= '9' ? 'number' : determiners.has(word) ? 'determiner' : 'other';
    }
    at -= match[1]!.length + match[2]!.length;
  }
  return 'other';
}
