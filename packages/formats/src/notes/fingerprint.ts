import { crc32 } from '@exodus/bytes/crc.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { withoutNoteLinks } from '@notebook/model';
import { strToU8 } from 'fflate';
import type { SourceNote } from './SourceNote';

/** Tells whether a note's writing changed. A real hash of whole bodies is too slow on a phone. */
export function textChecksum({ title, body }: { title: string; body: string }): string {
  const text = `${title}\n${body}`.replace(/\r\n?/g, '\n').trimEnd();
  return `${text.length.toString(36)}-${crc32(strToU8(text)).toString(36)}`;
}

/** The same on every device, so a file imported twice, or on two of them, gives each note once. */
export function contentId(note: SourceNote): string {
  const { title, created, studied, tags, speakers, passages } = note;
  const dates = [created?.text ?? '', studied?.text ?? ''];
  // Which of its wikilinks became links depends on the files that came with it.
  const text = textChecksum({ title, body: withoutNoteLinks(note.body) });
  const identity = JSON.stringify([title, text, dates, tags, speakers, passages]);
  return `import-${bytesToHex(sha256(strToU8(identity))).slice(0, 24)}`;
}
