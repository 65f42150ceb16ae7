import { compareTexts } from './compareTexts';
import { plainPair } from '../markdown/plainText';
import type { Note, NoteVersion } from '../notes';

export interface DescribedVersion {
  version: NoteVersion;
  /** For the two originals of a merge. */
  side?: 1 | 2;
  /** What sets it apart from the merge's other side, or else from what the note said next. */
  difference?: { kind: 'with' | 'without'; words: string };
}

type Texted = Pick<Note, 'title' | 'body'>;

const sameMergeMs = 1000;
const excerptLength = 70;

export function wholeTextOf({ title, body }: Texted): string {
  return title === '' ? body : `${title}\n\n${body}`;
}

/** `versions` are newest first. */
export function describeVersions(versions: NoteVersion[], note: Texted): DescribedVersion[] {
  const described: DescribedVersion[] = [];
  versions.forEach((version, at) => {
    const isSecond = described[at - 1]?.side === 1;
    const isFirst = !isSecond && isOneMerge(version, versions[at + 1]);
    const other = versions[isFirst ? at + 1 : at - 1] ?? note;
    const side = isFirst ? 1 : isSecond ? 2 : undefined;
    described.push({ version, side, difference: differenceOf(version, other) });
  });
  return described;
}

function isOneMerge(newer: NoteVersion, older: NoteVersion | undefined): boolean {
  if (newer.reason !== 'merge' || older?.reason !== 'merge') return false;
  return Date.parse(newer.updatedAt) - Date.parse(older.updatedAt) < sameMergeMs;
}

function differenceOf(version: Texted, other: Texted): DescribedVersion['difference'] {
  const passages = compareTexts(...plainPair(wholeTextOf(version), wholeTextOf(other)));
  const [own, others] = (['removed', 'added'] as const).map((kind) =>
    passages
      .flatMap((passage) => (passage.kind === kind ? passage.words : []))
      .flatMap(({ text, isChanged }) => (isChanged && text.trim()) || [])
      .join(' … '),
  );
  if (own) return { kind: 'with', words: excerptOf(own) };
  return others ? { kind: 'without', words: excerptOf(others) } : undefined;
}

function excerptOf(words: string): string {
  const letters = [...words.slice(0, 4 * excerptLength).replace(/\s+/g, ' ')];
  const excerpt = letters.slice(0, excerptLength).join('');
  return letters.length > excerptLength ? `${excerpt.trimEnd()}…` : excerpt;
}
