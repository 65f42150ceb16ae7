import {
  fitNote,
  readImport,
  skipScopes,
  withFolders,
  type ImportFile,
  type Skip,
} from '@notebook/formats';
import { isLanguage, notePassages, referenceLabel } from '@notebook/model';
import { open, readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { transfer } from '../apps/mobile/src/i18n/en/transfer';

const usage = `Usage: npm run -s inspect-import -- [options] FILE_OR_FOLDER...

Prints, as JSON, the notes that an import would read from these files and what it would skip.

  --date-order day-first|month-first   how to read a date such as 01/02/2024
  --folders tags|series                what the folders become (default: nothing)
  --language en|pt|es                  the language of the notes (default: en)`;

async function inspect(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      folders: { type: 'string', default: 'nothing' },
      language: { type: 'string', default: 'en' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(usage);
  const { language, 'date-order': order } = values;
  const dateOrder = order === 'day-first' || order === 'month-first' ? order : undefined;
  const folderUse = (['nothing', 'tags', 'series'] as const).find((use) => use === values.folders);
  if (positionals.length === 0 || !folderUse || !isLanguage(language) || order !== dateOrder) {
    throw new Error(usage);
  }

  const files = (await Promise.all(positionals.map(filesAt))).flat();
  const contents = await readImport(files, { dateOrder });
  const notes = withFolders(contents.notes, folderUse)
    .flatMap((note) => fitNote(note, language, Date.now()))
    .map((note) => {
      const { title, body, studyDate, tags, speakers, series } = note;
      const { main } = notePassages(note);
      const passage = main && referenceLabel(main, language);
      return { title, body, studyDate, tags, speakers, series, passage };
    });
  const skipped = contents.skipped.map((skip) => ({ name: skip.name, reason: reasonOf(skip) }));
  console.log(JSON.stringify({ notes, skipped }, null, 2));

  const failures = contents.skipped.filter(isFailure);
  if (notes.length + contents.documents.length === 0 && failures.length > 0) {
    throw new Error(failures.map((skip) => `${skip.name}: ${reasonOf(skip)}`).join('\n'));
  }
}

async function filesAt(argument: string): Promise<ImportFile[]> {
  // npm runs a script in the project's root, and says in INIT_CWD where the user was.
  const path = resolve(process.env.INIT_CWD ?? '', argument);
  const stats = await stat(path).catch(() => null);
  if (!stats) throw new Error(`${argument}: there is no such file.`);
  if (stats.isDirectory()) return filesIn(path, basename(path));
  if (!stats.isFile()) throw new Error(`${argument}: not a file or a folder.`);
  return [await fileAt(path, basename(path))];
}

async function filesIn(folder: string, name: string): Promise<ImportFile[]> {
  const files: ImportFile[][] = [];
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const place = [join(folder, entry.name), `${name}/${entry.name}`] as const;
    if (entry.isDirectory()) files.push(await filesIn(...place));
    else if (entry.isFile()) files.push([await fileAt(...place)]);
  }
  return files.flat();
}

async function fileAt(path: string, name: string): Promise<ImportFile> {
  const stats = await stat(path);
  return {
    name,
    size: stats.size,
    modifiedAt: stats.mtimeMs,
    async read(offset, length) {
      const handle = await open(path);
      const reading = handle.read(new Uint8Array(length), 0, length, offset);
      const { buffer, bytesRead } = await reading.finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** A note in the trash, say, was read well enough. */
function isFailure({ reason }: Skip): boolean {
  return (
    skipScopes[reason] === 'file' ||
    /^(?:ambiguous-date|broken|too-long|no-text|empty)$/.test(reason)
  );
}

function reasonOf({ reason, detail }: Skip): string {
  const option = reason === 'ambiguous-date' ? ' Use --date-order day-first or month-first.' : '';
  return `${transfer.reasons[reason]}${detail ? ` (${detail})` : ''}${option}`;
}

inspect().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
