import type { Findings } from '../../Findings';
import { titleFromFirstLine } from '../../notes/cutText';
import { provenOrder } from '../../notes/readDate';
import { sourceNote } from '../../notes/SourceNote';
import { typedText } from '../../notes/typedText';
import { Unreadable } from '../../Skip';
import { isAndBible, rolesOf, type ColumnRole } from './passageColumns';
import type { Row, TableLayout } from './Table';

type Cell = (role: ColumnRole) => string;

const dateRoles = ['studied', 'created', 'updated'] as const;
/** AndBible's own, such as `__UNLABELED__`. */
const systemLabel = /^__\w+__$/;

/** A note for each row of someone's own spreadsheet, or of AndBible's bookmarks. */
export async function readPassageTable(
  rows: Row[],
  layout: TableLayout,
  path: string,
  findings: Findings,
): Promise<void> {
  const fromAndBible = isAndBible(layout);
  findings.recognise(fromAndBible ? 'andBible' : 'table');
  const roles = rolesOf(layout, rows);
  const cellsOf =
    ({ cells }: Row): Cell =>
    (role) =>
      cells[roles[role] ?? '']?.trim() ?? '';
  const order = provenOrder(rows.flatMap((row) => dateRoles.map(cellsOf(row))));
  const placed = new Set(fromAndBible ? layout.columns : Object.values(roles));
  const headings = new Map(layout.columns.map((column, at) => [column, layout.headings[at]]));

  for (const row of rows) {
    const cell = cellsOf(row);
    const passage = cell('passage') || passageFromParts(cell);
    const title = cell('title') || passage;
    const place = `${path}:${row.number}`;
    const name = title || place;
    const lineOf = (column = '') =>
      [headings.get(column)?.trim(), row.cells[column]?.trim()].filter(Boolean).join(': ');

    findings.readNote(name, () => {
      if (row.broken) throw new Unreadable('broken', place);
      if (fromAndBible && !cell('body')) throw new Unreadable('highlight');
      // A cell that we have no place for becomes a line of the note.
      const others = Object.keys(row.cells)
        .filter((column) => !placed.has(column) && row.cells[column]?.trim())
        .map(lineOf);
      if (!cell('body') && !cell('title') && others.length === 0) throw new Unreadable('empty');
      const [studied, created, updated] = dateRoles.map((role) => {
        const date = findings.date(name, cell(role), order);
        if (cell(role) && !date) others.push(lineOf(roles[role]));
        return date;
      });
      const body = typedText(`${cell('body')}\n\n${others.join('\n')}`);
      const tags = cell('tags').split(fromAndBible ? ';' : /[,;]/);
      return sourceNote({
        title: title || titleFromFirstLine(body),
        body,
        studied,
        created,
        updated,
        tags: tags.filter((tag) => !systemLabel.test(tag)),
        speakers: cell('speakers').split(';'),
        series: [cell('series')].filter(Boolean),
        passages: [passage].filter(Boolean),
      });
    });
    await findings.pace();
  }
}

function passageFromParts(cell: Cell): string {
  const place = (...roles: ColumnRole[]) => roles.map(cell).filter(Boolean).join(':');
  const [from, to] = [place('chapter', 'verse'), place('lastChapter', 'lastVerse')];
  return `${cell('book')} ${to && to !== from ? `${from}-${to}` : from}`.trim();
}
