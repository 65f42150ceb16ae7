import { foldText } from '@notebook/model';
import Papa from 'papaparse';
import { unixLines } from '../../files/EntryText';
import { importLimits } from '../../importLimits';
import { Unreadable } from '../../Skip';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** By column name in lower case, letters only: `Created On` is `createdon`. */
  cells: Record<string, string | undefined>;
  broken: boolean;
}

export interface TableLayout {
  delimiter: string;
  columns: string[];
  /** The columns as the file spells them. */
  headings: string[];
  /** Lines up to and including the header. */
  headLines: number;
}

const rowsPerStep = 200;
const headLength = 8000;

/** Looks for a header with these columns, under any title rows and with any separator. */
export function findTable(head: string, required: string[]): TableLayout | undefined {
  const letters = columnName(head.slice(0, headLength));
  if (!required.every((column) => letters.includes(column))) return undefined;
  return possibleHeaders(head).find(({ columns }) =>
    required.every((column) => columns.includes(column)),
  );
}

/** Each opening line with each separator, those that give a line the most cells first. */
export function possibleHeaders(head: string): TableLayout[] {
  const lines = unixLines(head.slice(0, headLength)).split('\n', 30);
  return lines.flatMap((line, index) =>
    [',', ';', '\t', '|']
      .filter((delimiter) => line.includes(delimiter))
      .map((delimiter) => {
        const headings = Papa.parse<string[]>(line, { delimiter }).data[0]!;
        return { delimiter, headings, columns: columnNames(headings), headLines: index + 1 };
      })
      .sort((a, b) => b.columns.length - a.columns.length),
  );
}

/** Leaves out empty rows and repeats of the header. */
export async function readTable(
  text: string,
  { delimiter, columns, headings, headLines }: TableLayout,
  pace: () => Promise<void>,
): Promise<Row[]> {
  const rows: Row[] = [];
  const lines = unixLines(text);
  let rest = lines.slice([...lines.split('\n', headLines), ''].join('\n').length);
  const names = headings.map(columnName);
  let number = headLines;
  let strayQuotes = 0;

  while (rest) {
    let end = 0;
    Papa.parse<string[]>(rest, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }, parser) {
        // A stray quote swallows the rows after it, so reading starts again on the next line.
        const strayQuote = errors.length > 0;
        if (strayQuote && ++strayQuotes > importLimits.strayQuotes) throw new Unreadable('damaged');
        const lineEnd = rest.indexOf('\n', end) + 1 || rest.length;
        const values = strayQuote ? rest.slice(end, lineEnd).split(delimiter) : data;
        end = strayQuote ? lineEnd : meta.cursor;
        number++;
        const isHeader =
          names.length > 0 && names.every((name, at) => name === columnName(values[at] ?? ''));
        if (!isHeader && values.some((value) => value.trim())) {
          const cells = Object.fromEntries(
            columns.slice(0, values.length).map((column, at) => [column, values[at]]),
          );
          const spills = values.slice(columns.length).some((value) => value.trim());
          rows.push({ number, cells, broken: strayQuote || spills });
        }
        if (strayQuote || number % rowsPerStep === 0) parser.abort();
      },
    });
    rest = end ? rest.slice(end) : '';
    await pace();
  }
  return rows;
}

/** A column with no name, or with that of an earlier one, is told apart by its number. */
function columnNames(headings: string[]): string[] {
  const taken = new Set(['']);
  return headings.map(columnName).map((name, at) => {
    const column = taken.has(name) ? `${name}#${at}` : name;
    taken.add(name);
    return column;
  });
}

function columnName(text: string): string {
  return foldText(text).replace(/[^a-z]/g, '');
}
