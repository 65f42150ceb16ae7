import { strToU8, zipSync } from 'fflate';
import type { ImportFile } from '../files/ImportFile';
import type { ReadOptions } from '../Findings';
import { fitNote } from '../notes/fitNote';
import { readImport } from '../readImport';

type Content = string | Uint8Array | object;

function bytesOf(content: Content) {
  if (content instanceof Uint8Array) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function fileOf(name: string, content: Content, modifiedAt?: number): ImportFile {
  const bytes = bytesOf(content);
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return { name, size: bytes.length, modifiedAt, read };
}

export function zipOf(files: Record<string, Content>, level: 0 | 6 = 6) {
  const entries = Object.entries(files).map(([path, content]) => [path, bytesOf(content)]);
  return zipSync(Object.fromEntries(entries), { level });
}

/** The notes as they would be saved, and each skip as `reason: name`. */
export async function read(name: string, content: Content, options?: ReadOptions) {
  const contents = await readImport([fileOf(name, content)], options);
  return {
    notes: contents.notes.flatMap((note) => fitNote(note, 'en', Date.now())),
    skipped: contents.skipped.map((skip) => `${skip.reason}: ${skip.name}`),
  };
}

export function enexNote(
  title: string,
  html: string,
  rest = '<created>20190310T150000Z</created>',
) {
  return `<note><title>${title}</title><content><![CDATA[<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE en-note SYSTEM "http://xml.evernote.com/pub/enml2.dtd"><en-note>${html}</en-note>]]></content>${rest}</note>\n`;
}

export function enexResource(name: string, base64 = 'AAAA') {
  return `<resource><data encoding="base64">${base64}</data><mime>image/png</mime><resource-attributes><file-name>${name}</file-name></resource-attributes></resource>`;
}

export function enex(notes: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE en-export SYSTEM "http://xml.evernote.com/pub/evernote-export4.dtd">
<en-export application="Evernote">\n${notes.join('')}</en-export>\n`;
}
