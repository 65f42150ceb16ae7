import { foldText } from '@notebook/model';
import Papa from 'papaparse';
import type { ThemeRow } from './CatalogueTables';
import { checkTheme } from './checkTheme';

const columns = [
  'id',
  'title_en',
  'title_pt',
  'title_es',
  'description_en',
  'description_pt',
  'description_es',
  'passages',
  'published',
];
const neededColumns = ['id', 'title_en', 'passages'];
const yes = ['', '1', 'yes', 'true', 'sim', 'si', 'verdadeiro', 'verdadero'];
const no = ['0', 'no', 'false', 'nao', 'falso'];

export interface ThemeSheet {
  rows: ThemeRow[];
  problems: string[];
}

/** Excel needs the byte order mark to read UTF-8. */
export function writeThemeSheet(rows: ThemeRow[]): string {
  const options = { escapeFormulae: true, newline: '\n' };
  return `\ufeff${Papa.unparse({ fields: columns, data: rows }, options)}`;
}

/** A row has only the file's columns, so that loading it leaves a theme's others as they are. */
export function readThemeSheet(text: string): ThemeSheet {
  const table = tableIn(text.replace(/\r\n?/g, '\n'));
  if (!table)
    return { rows: [], problems: [`No row names the columns ${neededColumns.join(', ')}.`] };
  const { data, errors, headerAt } = table;
  const names = data[headerAt]!.map(columnName);
  const rows = new Map<string, ThemeRow>();
  const problems = errors.map(({ row = 0, message }) => `Row ${row + 1}: ${message}`);
  for (const [at, name] of names.entries()) {
    if (!name) continue;
    if (!columns.includes(name)) problems.push(`"${name}" is none of ${columns.join(', ')}.`);
    else if (names.indexOf(name) < at) problems.push(`The column ${name} is there twice.`);
  }
  if (problems.length > 0) return { rows: [], problems };

  for (const [at, cells] of data.entries()) {
    if (at <= headerAt || cells.every((cell) => !cell.trim())) continue;
    const row = readRow(names, cells);
    if (typeof row === 'string') problems.push(`Row ${at + 1}: ${row}`);
    else if (rows.has(row.id)) problems.push(`Row ${at + 1}: an earlier row has the id ${row.id}`);
    else rows.set(row.id, row);
  }
  return { rows: [...rows.values()], problems };
}

/** The separator is the one that makes a header of some row, since a title may stand above it. */
function tableIn(text: string) {
  for (const delimiter of [',', ';', '\t', '|']) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    const headerAt = data.findIndex((cells) =>
      neededColumns.every((name) => cells.map(columnName).includes(name)),
    );
    if (headerAt >= 0) return { data, errors, headerAt };
  }
  return null;
}

function columnName(cell: string): string {
  return cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The row, or what is wrong with it. */
function readRow(names: string[], cells: string[]): ThemeRow | string {
  const stray = cells.find((cell, at) => !names[at] && cell.trim());
  if (stray) return `"${stray.trim()}" is in no column. Put quotes around a cell with separators`;
  const unescaped = (cell = '') => cell.trim().replace(/^'(?=[=+@-])/, '');
  const fields: Record<string, string | null> = Object.fromEntries(
    names.flatMap((name, at) => (name ? [[name, unescaped(cells[at]) || null]] : [])),
  );
  const empty = neededColumns.find((name) => !fields[name]);
  if (empty) return `${empty} is empty`;
  const answer = foldText(fields.published ?? '');
  if (![...yes, ...no].includes(answer)) return `published is "${fields.published}", not 1 or 0`;
  const published = 'published' in fields && { published: no.includes(answer) ? 0 : 1 };
  const row = { ...fields, ...published } as ThemeRow;
  const checked = checkTheme(row);
  return 'problem' in checked ? checked.problem : row;
}
