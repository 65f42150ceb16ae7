import type { Language } from '../../text';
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

const mayHoldNumber = /\d|hapter |[tc]ulo |salm |almo |ers[eo] /;

export function readLine(text: string, language: Language): Line {
  if (!mayHoldNumber.test(text)) return { text, named: [], doubted: [], mentions: [] };
  const scan = proseScan(text, language);
  const doubted: FoundReference[] = [];
  const named = scanText(scan, doubted);
  return { text, named, doubted, mentions: findMentions(scan, named, doubted) };
}
