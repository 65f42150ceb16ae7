import { strFromU8 } from 'fflate';
import { entryBytes, fileOfBytes, splitPath, type Entry } from '../../files/ImportFile';
import { isZip, zipEntries } from '../../files/zipEntries';
import type { Findings } from '../../Findings';
import { importLimits } from '../../importLimits';
import { Unreadable, type SkipReason } from '../../Skip';
import { documentNote, type ReadDocument } from './documentNote';
import { OfficeFile } from './OfficeFile';
import { readOpenDocument } from './openDocument/readOpenDocument';
import { readWebPage } from './webPage/readWebPage';
import { readWord } from './word/readWord';

const officeExtension = /^(?:do[ct][xm]|o[dt]t)$/;
const webPageStart = /^(?:\xef\xbb\xbf)?\s*(?:<\?xml[^>]*>\s*)?<(?:!doctype html|html)/i;
/** The container of Word 97 files, in which later versions keep a file that has a password. */
const compoundFile = '\xd0\xcf\x11\xe0';

/** Reads a word processor's file as one note, or says why it cannot. False for any other file. */
export async function readDocument(entry: Entry, findings: Findings): Promise<boolean> {
  const document = await open(entry, findings);
  if (document) findings.readNote(entry.path, () => documentNote(document, entry, findings));
  return document !== undefined;
}

async function open(entry: Entry, findings: Findings): Promise<ReadDocument | undefined> {
  const { folder, extension } = splitPath(entry.path);
  if (extension === 'pages') throw new Unreadable('pages');
  if (extension === 'gdoc') throw new Unreadable('google-doc');
  const first: Uint8Array = (await entry.chunks().next()).value ?? new Uint8Array();
  // Slides beside the sermons are large, and are not unpacked just to learn what they are.
  const mayBeText = !entry.zipped || /^(?:do[ct].?|o[dt]t|)$/.test(extension);
  if (isZip(first) && !mayBeText) throw new Unreadable('unsupported');
  // Most documents have come whole by now, and need no second trip to the device.
  const file = first.length === entry.size ? fileOfBytes(entry, first) : entry.file;
  if (isZip(first)) return readOfficeFile({ ...entry, file }, findings);

  const head = strFromU8(first.subarray(0, 4096), true);
  const refusal = refusalOf(head, extension);
  if (refusal) throw new Unreadable(refusal);
  if (/^x?html?$/.test(extension) || webPageStart.test(head)) {
    // The frames and page headers that are saved beside a page.
    if (/_(?:files|arquivos|archivos)\/$|\.fld\/$/.test(folder)) return undefined;
    findings.recognise('webPage');
    return readWebPage(entry, head, findings);
  }
  if (officeExtension.test(extension)) throw new Unreadable('damaged');
  return undefined;
}

function refusalOf(head: string, extension: string): SkipReason | undefined {
  if (head.startsWith('%PDF-') || extension === 'pdf') return 'pdf';
  if (head.startsWith(compoundFile) && officeExtension.test(extension)) return 'password';
  const isOld = /^(?:do[ct]|wps)$/.test(extension) && !webPageStart.test(head);
  return isOld || head.startsWith('{\\rtf') ? 'old-word' : undefined;
}

async function readOfficeFile(entry: Entry, findings: Findings): Promise<ReadDocument> {
  const pace = () => findings.pace();
  const zip =
    entry.file ?? fileOfBytes(entry, await entryBytes(entry, importLimits.wholeBytes, pace));
  const file = new OfficeFile(entry.path, await zipEntries(zip, pace, entry.room), findings);
  // The second reading is only for pictures.
  if (findings.pictures.areWanted && !file.hasPictures) return { body: '' };

  const isOpenDocument = file.has('META-INF/manifest.xml') || file.has('content.xml');
  if (!isOpenDocument && !file.has('[Content_Types].xml') && !file.has('word/document.xml')) {
    throw new Unreadable('unsupported');
  }
  const document = await (isOpenDocument ? readOpenDocument(file) : readWord(file));
  findings.recognise(isOpenDocument ? 'openDocument' : 'word');
  return document;
}
