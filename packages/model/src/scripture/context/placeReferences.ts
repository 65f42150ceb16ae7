import type { Language } from '../../text';
import type { PsalmNumbering } from '../psalms/psalmNumbering';
import { referenceKey, type Reference } from '../reference';
import type { FoundReference } from '../scanner/scanText';
import { ContextReader } from './ContextReader';
import type { Line } from './readLine';

/** What a note says of its references outside its text. A `Note` is one. */
export interface NoteContext {
  language: Language;
  psalmNumbering?: PsalmNumbering;
  references?: readonly Reference[];
  dismissedReferences?: readonly string[];
  mainPassage?: Reference | null;
}

/** The references of each line of a note, the title first, without the dismissed ones. */
export function placeReferences(lines: readonly Line[], note: NoteContext): FoundReference[][] {
  const { language, references = [], mainPassage } = note;
  const dismissed = new Set(note.dismissedReferences);
  const picked = new Set(references.map(referenceKey));
  const isKept = (found: FoundReference) => !isDismissed(found, dismissed);
  const reader = new ContextReader(language, note.psalmNumbering);
  let lastMention = lines.length - 1;
  while (lines[lastMention]?.mentions.length === 0) lastMention--;

  return lines.map(({ text, named, doubted, mentions }, line) => {
    let found = dismissed.size > 0 ? named.filter(isKept) : named;
    if (doubted.length > 0 && picked.size > 0) found = withPicked(found, doubted, picked);
    if (line > lastMention) return found;
    reader.startLine(text, line);
    const placed: FoundReference[] = [];
    for (const each of mentions.length > 0 ? inOrder([...found, ...mentions]) : found) {
      if ('items' in each) placed.push(...reader.place(each).filter(isKept));
      else {
        placed.push(each);
        if (line > 0 || !mainPassage) reader.cite(each);
      }
    }
    const main = line === 0 && (mainPassage ?? (found.length === 0 && references[0]));
    if (main) reader.pick(main);
    return placed;
  });
}

/** By itself, or with the run whose chip stands for it. */
export function isDismissed(
  { reference, run }: FoundReference,
  keys: ReadonlySet<string>,
): boolean {
  return keys.has(referenceKey(reference)) || (run !== undefined && keys.has(referenceKey(run)));
}

/** What the writer picked is a reference, whatever words stand around it. */
function withPicked(
  found: FoundReference[],
  doubted: FoundReference[],
  picked: Set<string>,
): FoundReference[] {
  const vouched = doubted
    .filter(({ reference }) => picked.has(referenceKey(reference)))
    .map((each) => ({ ...each, inContext: true as const }));
  return inOrder([...found, ...vouched]).filter(
    (each, at, all) => !each.inContext || each.end <= (all[at + 1]?.start ?? Infinity),
  );
}

function inOrder<T extends { start: number }>(stretches: T[]): T[] {
  return stretches.sort((a, b) => a.start - b.start);
}
