import type { Findings } from '../../Findings';
import { titleFromFirstLine } from '../../notes/cutText';
import { provenOrder } from '../../notes/readDate';
import { sourceNote } from '../../notes/SourceNote';
import { typedText } from '../../notes/typedText';
import { Unreadable } from '../../Skip';
import type { Row } from './Table';

export const oliveTreeColumns = ['type', 'content', 'referencestart'];

export async function readOliveTree(rows: Row[], path: string, findings: Findings): Promise<void> {
  findings.recognise('oliveTree');
  const dates = rows.flatMap(({ cells }) => [cells.datecreated ?? '', cells.lastmodified ?? '']);
  const order = provenOrder(dates);

  for (const { number, cells, broken } of rows) {
    const passages = passagesOf(cells.referencestart, cells.referenceend);
    const title = cells.title?.trim() || passages[0] || '';
    const place = `${path}:${number}`;
    const name = title || place;
    findings.readNote(name, () => {
      const type = cells.type?.trim().toLowerCase();
      if (broken || !type) throw new Unreadable('broken', place);
      // Highlights and bookmarks hold Bible text, which this app never stores.
      if (!/^notes?$/.test(type)) throw new Unreadable('highlight');
      const body = typedText(cells.content?.trim() ?? '');
      if (!body && passages.length === 0) throw new Unreadable('empty');
      return sourceNote({
        title: title || titleFromFirstLine(body),
        body,
        created: findings.date(name, cells.datecreated, order),
        updated: findings.date(name, cells.lastmodified, order),
        tags: cells.tags?.split(/[,;]/) ?? [],
        passages,
      });
    });
    await findings.pace();
  }
}

/** `1 John:5:7` to `1 John:5:9` is "1 John 5:7-9". */
function passagesOf(start = '', end = ''): string[] {
  const [from = [], to = from] = [start, end]
    .filter((cell) => cell.trim())
    .map((cell) => cell.split(':').map((part) => part.trim()));
  const label = ([book = '', ...numbers]: string[]) => `${book} ${numbers.join(':')}`.trim();
  if (label(from) === label(to)) return [label(from)].filter(Boolean);
  if (from[0] !== to[0]) return [label(from), label(to)];
  return [`${label(from)}-${to.slice(from[1] === to[1] ? 2 : 1).join(':')}`];
}
