import { fitNote, readImport, skipScopes, type ImportFile, type Skip } from '@notebook/formats';
import { isLanguage } from '@notebook/model';
import { open, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { transfer } from '../apps/mobile/src/i18n/en/transfer';

const usage = `Usage: npm run -s inspect-import -- [options] FILE...

Prints, as JSON, the notes that an import would read from these files and what it would skip.

  --date-order day-first|month-first   how to read a date such as 01/02/2024
  --language en|pt|es                  the language of the notes (default: en)`;

async function inspect(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      language: { type: 'string', default: 'en' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(usage);
  const { language, 'date-order': order } = values;
  const dateOrder = order === 'day-first' || order === 'month-first' ? order : undefined;
  if (positionals.length === 0 || !isLanguage(language) || order !== dateOrder) {
    throw new Error(usage);
  }

  const contents = await readImport(await Promise.all(positionals.map(fileAt)), { dateOrder });
  const notes = contents.notes
    .flatMap((note) => fitNote(note, language, Date.now()))
    .map(({ title, body, studyDate, tags, speakers }) => ({
      title,
      body,
      studyDate,
      tags,
      speakers,
    }));
  const skipped = contents.skipped.map((skip) => ({ name: skip.name, reason: reasonOf(skip) }));
  console.log(JSON.stringify({ notes, skipped }, null, 2));

  const failures = contents.skipped.filter(isFailure);
  if (notes.length + contents.documents.length === 0 && failures.length > 0) {
    throw new Error(failures.map((skip) => `${skip.name}: ${reasonOf(skip)}`).join('\n'));
  }
}

async function fileAt(argument: string): Promise<ImportFile> {
  // npm runs a script in the project's root, and says in INIT_CWD where the user was.
  const path = resolve(process.env.INIT_CWD ?? '', argument);
  const stats = await stat(path).catch(() => null);
  if (!stats) throw new Error(`${argument}: there is no such file.`);
  if (!stats.isFile()) throw new Error(`${argument}: not a file. Zip a folder, or name its files.`);
  return {
    name: basename(path),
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
