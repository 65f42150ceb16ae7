import { foldText } from '@notebook/model';
import { unixLines } from '../../files/EntryText';
import { baseName, splitPath, type Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { titleFromFirstLine, trimLines } from '../../notes/cutText';
import { dateAt, provenOrder, type DateOrder } from '../../notes/readDate';
import { sourceNote } from '../../notes/SourceNote';
import { typedText } from '../../notes/typedText';
import { Unreadable } from '../../Skip';
import { readVaultMarkup } from '../markdown/vaultMarkup';
import type { Row } from './Table';

export const appleDetailsColumns = ['title', 'createdon', 'modifiedon'];

/** Apple's export keeps each note in a text file, and all their dates in one table beside them. */
export class AppleNotes {
  private readonly details = new Map<string, Row[]>();
  private readonly folders = new Set<string>();
  private order?: DateOrder;

  constructor(private readonly findings: Findings) {}

  addDetails(rows: Row[], path: string): void {
    this.findings.recognise('apple');
    this.folders.add(splitPath(path).folder);
    const dates = rows.flatMap(({ cells }) => [cells.createdon ?? '', cells.modifiedon ?? '']);
    // Apple writes MM-DD-YYYY. Any other spelling is a spreadsheet's, in its owner's order.
    const asApple = dates.every((date) => /^\s*(?:\d\d-\d\d-\d{4}|$)/.test(date));
    this.order = provenOrder(dates) ?? (asApple ? 'month-first' : undefined);
    for (const row of rows) {
      const key = keyOf(row.cells.title ?? '', isYes(row.cells.deleted));
      if (!this.details.get(key)?.push(row)) this.details.set(key, [row]);
    }
  }

  holds(path: string): boolean {
    const { folder, stem, extension } = splitPath(path);
    if (extension !== 'txt') return false;
    const inOwnFolder = baseName(folder.slice(0, -1)) === stem;
    if (inOwnFolder && /(?:^|\/)(?:Notes|Recently Deleted)\/.+\//.test(folder)) return true;
    return [...this.folders].some((root) => folder.startsWith(root));
  }

  readNote(raw: string, { path, modifiedAt }: Entry): void {
    const { findings } = this;
    findings.recognise('apple');
    // U+FFFC stands where a picture or a table was.
    const text = trimLines(unixLines(raw).replaceAll('\ufffc', ''));
    const [firstLine = ''] = text.split('\n', 1);
    const { folder, stem } = splitPath(path);
    const names = [stem, baseName(folder.slice(0, -1)), firstLine];
    const inTrash = /(?:^|\/)Recently Deleted\//i.test(path);
    const cells = this.takeRow(names, inTrash) ?? this.takeRow(names, !inTrash) ?? {};

    findings.readNote(path, () => {
      if (inTrash || isYes(cells.deleted)) throw new Unreadable('trashed');
      const named = stem.includes('\ufffd') ? titleFromFirstLine(text) : stem;
      const title = cells.title?.trim() || named;
      const opensWithTitle = keyOf(firstLine, false) === keyOf(title, false);
      const created = findings.date(path, cells.createdon, this.order);
      if (!cells.createdon && this.folders.size > 0) findings.skip(path, 'unreadable-date');
      return sourceNote({
        title: opensWithTitle ? firstLine.trim() : title,
        body: typedText(opensWithTitle ? text.slice(firstLine.length) : text),
        created: created ?? (modifiedAt ? dateAt(modifiedAt) : undefined),
        updated: findings.date(path, cells.modifiedon, this.order),
        tags: readVaultMarkup(text).tags,
        pinned: isYes(cells.pinned),
      });
    });
  }

  /** Reports the notes that the table lists and no file held. */
  finish(): void {
    for (const { cells } of [...this.details.values()].flat()) {
      this.findings.skip(cells.title ?? '', isYes(cells.deleted) ? 'trashed' : 'no-text');
    }
  }

  private takeRow(names: string[], deleted: boolean): Row['cells'] | undefined {
    // A second note of one title gets a number after its name.
    const tried = [...names, names[0]!.replace(/[ -]\(?\d+\)?$/, '')];
    const rows = tried.map((name) => this.details.get(keyOf(name, deleted)));
    return rows.find((same) => same?.length)?.shift()?.cells;
  }
}

/** File names lose the punctuation of their titles. */
function keyOf(title: string, deleted: boolean): string {
  return `${deleted} ${foldText(title).replace(/[^\p{L}\p{N}]/gu, '') || title.trim()}`;
}

function isYes(cell = ''): boolean {
  return /^(?:y|yes|true|1)$/i.test(cell.trim());
}
