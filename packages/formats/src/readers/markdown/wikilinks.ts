import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { linkedNoteIds, noteLinkMarks, redirectNoteLinks } from '@notebook/model';
import { strToU8 } from 'fflate';
import { contentId } from '../../notes/fingerprint';
import type { SourceNote } from '../../notes/SourceNote';

const pending = 'wikilink:';
/** Of a path, as many steps as a wikilink is likely to name. */
const mostSteps = 6;

/** A link to the file that a wikilink names, which may not have been read yet. */
export function pendingLink(target: string, words: string): string {
  const { open, close } = noteLinkMarks(pendingId(target.replace(/^(?:\.{0,2}\/)+/, '')));
  return open + words + close;
}

/** Leads each pending link to its note, or leaves its words where that note did not come. */
export async function settleWikilinks(notes: SourceNote[], pace: () => unknown): Promise<void> {
  const linking = notes.filter(({ body }) => body.includes(pending));
  if (linking.length === 0) return;
  const wanted = new Set(linking.flatMap(({ body }) => linkedNoteIds(body)));
  const ids = new Map<string, string>();
  // Of two files with one name, the one beside the link wins, and then the one nearest the top.
  const files = notes
    .filter(({ path }) => path)
    .sort((a, b) => stepsOf(b).length - stepsOf(a).length);
  for (const note of files) {
    const steps = stepsOf(note).slice(-mostSteps);
    const names = steps.map((_, at) => pendingId(steps.slice(at).join('/')));
    for (const name of names.filter((each) => wanted.has(each))) {
      const id = note.own?.id ?? contentId(note);
      ids.set(name, id).set(folderOf(note) + name, id);
    }
    await pace();
  }
  for (const note of linking) {
    note.body = redirectNoteLinks(note.body, (id) =>
      id.startsWith(pending) ? (ids.get(folderOf(note) + id) ?? ids.get(id)) : id,
    );
    await pace();
  }
}

function pendingId(name: string): string {
  const key = name
    .trim()
    .replace(/\.(?:md|markdown|txt)$/i, '')
    .normalize()
    .toLowerCase();
  return pending + bytesToHex(sha256(strToU8(key))).slice(0, 16);
}

function stepsOf({ path = '' }: SourceNote): string[] {
  return path.split('/');
}

function folderOf(note: SourceNote): string {
  return stepsOf(note).slice(0, -1).join('/');
}
