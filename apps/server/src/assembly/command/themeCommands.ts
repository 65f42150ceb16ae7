import { isUtf8 } from 'node:buffer';
import { accessSync, constants, readFileSync, statSync } from 'node:fs';
import { OperatorError } from '../../foundations/OperatorError';
import { readThemeSheet, writeThemeSheet } from '../../subjects/catalogue/themeSheet';
import { printable } from './printable';
import type { CommandContext } from './withContext';

const largestFileMb = 5;

export async function printThemes({ db }: CommandContext): Promise<string> {
  return writeThemeSheet(await db.selectFrom('themes').selectAll().orderBy('id').execute());
}

export async function loadThemes(context: CommandContext, file: string): Promise<string> {
  const { rows, problems } = readThemeSheet(textOf(file));
  if (problems.length > 0) {
    throw new OperatorError(
      [`Nothing was loaded from ${file}:`, ...problems.map(printable)].join('\n  '),
    );
  }
  const themes = await context.db.selectFrom('themes').selectAll().execute();
  const stored = new Map<string, Record<string, unknown>>(themes.map((row) => [row.id, row]));
  const added = rows.filter(({ id }) => !stored.has(id));
  const changed = rows.filter((row) => {
    const before = stored.get(row.id);
    return before && Object.entries(row).some(([column, value]) => before[column] !== value);
  });
  if (changed.length > 0) {
    await context.confirm(`This replaces the themes ${changed.map(({ id }) => id).join(', ')}.`);
  }
  await context.transaction(async (tx) => {
    for (const row of added) await tx.insertInto('themes').values(row).execute();
    for (const row of changed)
      await tx.updateTable('themes').set(row).where('id', '=', row.id).execute();
  });
  const same = rows.length - added.length - changed.length;
  return `Themes: ${added.length} added, ${changed.length} changed, ${same} as they were.`;
}

function textOf(file: string): string {
  if (!isReadableFile(file))
    throw new OperatorError(`There is no file ${file} that this user can read.`);
  if (statSync(file).size > largestFileMb * 1e6)
    throw new OperatorError(`${file} is over ${largestFileMb} MB.`);
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) throw new OperatorError(`${file} is not UTF-8 text. Save it as "CSV UTF-8".`);
  return bytes.toString();
}

function isReadableFile(file: string): boolean {
  try {
    accessSync(file, constants.R_OK);
    return statSync(file).isFile();
  } catch {
    return false;
  }
}
