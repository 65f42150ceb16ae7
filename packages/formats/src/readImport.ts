import { baseName, looseEntry, splitPath, type Entry, type ImportFile } from './files/ImportFile';
import { isZip, zipEntries } from './files/zipEntries';
import { Findings, ImportTooLarge, type ImportContents, type ReadOptions } from './Findings';
import { pathKey } from './pictures/PictureFiles';
import { readEntry } from './readEntry';
import { settleWikilinks } from './readers/markdown/wikilinks';
import { AppleNotes } from './readers/tables/AppleNotes';
import { skipScopes, Unreadable } from './Skip';

/** What apps and operating systems leave beside the notes. */
const clutter =
  /(?:^|\/)(?:__MACOSX\/|\.(?:obsidian|git)\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$|archive_browser\.html$|(?:Shared|Subscribed) Notes Info\.csv$)/;

/** Reads the picked files as one folder. A file that cannot be read is skipped with its reason. */
export async function readImport(
  files: readonly ImportFile[],
  options: ReadOptions = {},
): Promise<ImportContents> {
  const findings = new Findings(options);
  const names = files.map((file) => file.name).join(', ');
  const pictureNames = findings.pictures.names;
  try {
    await readEntries(await listEntries(files, findings), findings);
  } catch (error) {
    if (!(error instanceof ImportTooLarge)) throw error;
    const skipped = [{ name: names, reason: 'too-much' as const }];
    return { apps: [], notes: [], documents: [], skipped, pictureNames };
  }

  const { apps, notes, documents, skipped } = findings;
  const nothingSeen = skipped.every((skip) => skipScopes[skip.reason] === 'part');
  if (notes.length + documents.length === 0 && nothingSeen) {
    const reason = apps.length > 0 ? 'no-notes' : 'unsupported';
    return { apps, notes, documents, skipped: [{ name: names, reason }], pictureNames };
  }
  return { apps, notes, documents, skipped, pictureNames };
}

async function listEntries(files: readonly ImportFile[], findings: Findings): Promise<Entry[]> {
  const listed: Entry[][] = [];
  for (const file of files) {
    try {
      const zipped = isZip(await file.read(0, 4));
      listed.push(zipped ? await zipEntries(file, () => findings.pace()) : [looseEntry(file)]);
    } catch (error) {
      findings.skipFor(file.name, error);
    }
  }
  const entries = withoutKeepExtras(listed.flat().filter(({ path }) => !clutter.test(path)));
  // Apple's table of dates has to be read before its notes.
  const isTable = ({ path }: Entry) => /\.[ct]sv$/i.test(path);
  return [...entries.filter(isTable), ...entries.filter((entry) => !isTable(entry))];
}

/** Takeout writes each note again as a web page, and a list of the labels. */
function withoutKeepExtras(entries: Entry[]): Entry[] {
  const jsonFiles = entries
    .map(({ path }) => splitPath(path))
    .filter((p) => p.extension === 'json');
  const twins = new Set(jsonFiles.map(({ folder, stem }) => `${folder}${stem}.html`.toLowerCase()));
  for (const { folder } of jsonFiles) twins.add(`${folder}labels.txt`.toLowerCase());
  return entries.filter(({ path }) => !twins.has(path.toLowerCase()));
}

async function readEntries(entries: Entry[], findings: Findings): Promise<void> {
  const apple = new AppleNotes(findings);
  const total = entries.reduce((sum, entry) => sum + entry.size, 1);
  const otherFiles: Entry[] = [];
  let done = 0;
  findings.pictureFiles.list(entries);

  for (const entry of entries) {
    let read = 0;
    const onBytes = (count: number) => {
      findings.options.onProgress?.((done + (read += count)) / total);
      return findings.pace();
    };
    try {
      await readEntry(entry, { findings, apple, onBytes });
    } catch (error) {
      if (error instanceof Unreadable && error.reason === 'unsupported') otherFiles.push(entry);
      else findings.skipFor(entry.path, error);
    }
    done += entry.size;
  }
  apple.finish();
  await settleWikilinks(findings.notes, () => findings.pace());
  await findings.pictures.handOver();

  // An attachment that a note has named is counted once.
  const attachments = findings.skipped.filter((skip) => skip.reason === 'attachment');
  const named = new Set(attachments.map((skip) => pathKey(baseName(skip.name))));
  for (const entry of otherFiles) {
    if (findings.pictureFiles.isUsed(entry) || named.has(pathKey(baseName(entry.path)))) continue;
    findings.skip(entry.path, entry.zipped ? 'attachment' : 'unsupported');
  }
}
