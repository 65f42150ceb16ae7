import { baseName, type Entry, type ImportFile } from './files/ImportFile';
import { openAhead } from './files/openAhead';
import { Findings, ImportTooLarge, type ImportContents, type ReadOptions } from './Findings';
import { listEntries } from './listEntries';
import { pathKey } from './pictures/PictureFiles';
import { readEntry } from './readEntry';
import { Backups } from './readers/backups/Backups';
import { settleWikilinks } from './readers/markdown/wikilinks';
import { AppleNotes } from './readers/tables/AppleNotes';
import { skipScopes, Unreadable, type SkipReason } from './Skip';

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

async function readEntries(entries: Entry[], findings: Findings): Promise<void> {
  const apple = new AppleNotes(findings);
  const backups = new Backups(findings);
  const total = entries.reduce((sum, entry) => sum + entry.size, 1);
  const otherFiles: [Entry, SkipReason][] = [];
  let done = 0;
  findings.pictureFiles.list(entries);

  for (const [entry, opened] of openAhead(entries)) {
    let read = 0;
    const onBytes = (count: number) => {
      findings.options.onProgress?.((done + (read += count)) / total);
      return findings.pace();
    };
    try {
      await readEntry(opened, { findings, apple, backups, onBytes });
    } catch (error) {
      const reason = error instanceof Unreadable && error.reason;
      if (reason === 'unsupported') otherFiles.push([entry, entry.zipped ? 'attachment' : reason]);
      else if (reason === 'pdf' || reason === 'no-columns') otherFiles.push([entry, reason]);
      else findings.skipFor(entry.path, error);
    }
    findings.options.onProgress?.((done += entry.size) / total);
    await findings.pace();
  }
  apple.finish();
  await settleWikilinks(findings.notes, () => findings.pace());
  await findings.pictures.handOver();

  // An attachment that a note has named is counted once.
  const attachments = findings.skipped.filter((skip) => skip.reason === 'attachment');
  const named = new Set(attachments.map((skip) => pathKey(baseName(skip.name))));
  for (const [entry, reason] of otherFiles) {
    if (findings.pictureFiles.isUsed(entry) || named.has(pathKey(baseName(entry.path)))) continue;
    findings.skip(entry.path, reason);
  }
}
