import { looseEntry, splitPath, type Entry, type ImportFile } from './files/ImportFile';
import { InnerZips } from './files/InnerZips';
import { isZip, zipEntries } from './files/zipEntries';
import type { Findings } from './Findings';
import { importLimits } from './importLimits';
import { Unreadable } from './Skip';

/** What apps and operating systems leave beside the notes. */
const clutter =
  /(?:^|\/)(?:__MACOSX\/|\.(?!trash\/|[^/]*\.(?:md|txt|docx|odt|html)$)[a-z~]|[^/]*\.bear2bk\/[^/]*\.json$|\._[^/]*$|\.DS_Store$|~\$[^/]*$|Thumbs\.db$|desktop\.ini$|archive_browser\.html$|(?:Shared|Subscribed) Notes Info\.csv$)/;

/** These say something of the files beside them, and so are read first. */
const indexName = /\.[ct]sv$|(?:^|\/)(?:notes|info)\.json$|Backup and Import File[^/]*$/i;

/** Word, Excel and OpenDocument files are zips too, but no folders. */
const documentName = /\.(?:docx|odt|pages)$/i;
const documentPart = /^(?:\[Content_Types\]\.xml|mimetype)$/;

/** Every file among those picked and within their zips, in the order to read them. */
export async function listEntries(
  files: readonly ImportFile[],
  findings: Findings,
): Promise<Entry[]> {
  const pace = () => findings.pace();
  const innerZips = Array.from({ length: importLimits.zipDepth - 1 }, () => new InnerZips(pace));
  const listed: Entry[] = [];

  async function listPicked(file: ImportFile) {
    const isFolder = !documentName.test(file.name) && isZip(await file.read(0, 4));
    if (isFolder) await listZip(looseEntry(file), file, 0);
    else listed.push(looseEntry(file));
  }

  async function listInner(entry: Entry, depth: number) {
    const file = entry.size <= importLimits.wholeBytes && innerZips[depth]?.fileOf(entry);
    if (!file) throw new Unreadable('nested-zip');
    await listZip(entry, file, depth + 1);
  }

  async function listZip(zip: Entry, file: ImportFile, depth: number) {
    const entries = await zipEntries(file, pace, zip.room);
    if (entries.some(({ path }) => documentPart.test(path))) return void listed.push(zip);
    const folder = folderFor(zip, entries);
    for (const each of entries) {
      const entry = { ...each, path: folder + each.path };
      if (!/\.(?:zip|textpack|bear2?bk)$/i.test(entry.path) || clutter.test(entry.path))
        listed.push(entry);
      else await listInner(entry, depth).catch((error) => findings.skipFor(entry.path, error));
    }
  }

  for (const file of files.length > 1 ? files.map(failingAlone) : files) {
    await listPicked(file).catch((error) => findings.skipFor(file.name, error));
    await pace();
  }
  const wanted = withWholePages(listed).filter(({ path }) => !clutter.test(path));
  const entries = withoutKeepExtras(wanted);
  const isIndex = ({ path }: Entry) => indexName.test(path);
  return [...entries.filter(isIndex), ...entries.filter((entry) => !isIndex(entry))];
}

/** Where a zip among other files would be unpacked: into a folder of its name, unless it holds that. */
function folderFor(zip: Entry, entries: Entry[]): string {
  if (!zip.zipped) return '';
  const { folder, stem } = splitPath(zip.path);
  return entries.every(({ path }) => path.startsWith(`${stem}/`)) ? folder : `${folder}${stem}/`;
}

/** One file that is still in the cloud must not stop a thousand others. */
function failingAlone(file: ImportFile): ImportFile {
  const read: ImportFile['read'] = (offset, length) =>
    file.read(offset, length).catch(() => Promise.reject(new Unreadable('unopened')));
  return { ...file, read };
}

/** On a Mac, a Pages document may be a folder. */
function withWholePages(entries: Entry[]): Entry[] {
  const seen = new Set<string>();
  return entries.flatMap((entry) => {
    const path = /^.*?\.pages(?=\/)/i.exec(entry.path)?.[0];
    if (!path) return entry;
    if (seen.has(path)) return [];
    seen.add(path);
    return { ...entry, path };
  });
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
