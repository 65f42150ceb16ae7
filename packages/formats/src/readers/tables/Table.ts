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
  /** Lines up to and including the header. */
  headLines: number;
}

const rowsPerStep = 200;

/** Looks for a header with these columns, under any title rows and with any separator. */
export function findTable(head: string, required: string[]): TableLayout | undefined {
  const lines = unixLines(head.slice(0, 8000)).split('\n', 30);
  for (const [index, line] of lines.entries()) {
    if (!required.every((column) => columnName(line).includes(column))) continue;
    for (const delimiter of [',', ';', '\t', '|']) {
      const columns = Papa.parse<string[]>(line, { delimiter }).data[0]!.map(columnName);
      if (required.every((column) => columns.includes(column))) {
        return { delimiter, columns, headLines: index + 1 };
      }
    }
  }
  return undefined;
}

/** Leaves out empty rows and repeats of the header. */
export async function readTable(
  text: string,
  { delimiter, columns, headLines }: TableLayout,
  pace: () => Promise<void>,
): Promise<Row[]> {
  const rows: Row[] = [];
  const lines = unixLines(text);
  let rest = lines.slice(lines.split('\n', headLines).join('\n').length + 1);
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
        const isHeader = columns.every((column, at) => column === columnName(values[at] ?? ''));
        if (!isHeader && values.some((value) => value.trim())) {
          const cells = Object.fromEntries(columns.map((column, at) => [column, values[at]]));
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

function columnName(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}
