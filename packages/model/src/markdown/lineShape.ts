import { readPhotoLine } from '../photos';

export type LineKind =
  'paragraph' | 'heading' | 'bullet' | 'numbered' | 'task' | 'rule' | 'photo' | 'blank';

/** What a line is, told from its own first characters: no line depends on another. */
export interface LineShape {
  kind: LineKind;
  quoted: boolean;
  /** Where the marker (`## `, `- [ ] `, `2. `) starts, after any quote marks and indentation. */
  markerStart: number;
  contentStart: number;
  /** Columns of indentation before the marker. */
  indent: number;
  /** A heading's level, or a numbered item's number. */
  level: number;
  checked: boolean;
}

const prefix =
  /^((?: {0,3}> ?){0,8})([ \t]*)(?:(#{1,6}) |[-*+] \[([ xX])\](?: |$)|([-*+•]) |(\d{1,9})[.)] )?/;
const rule = /^(?:-{3,}|\*{3,}|_{3,})\s*$/;

export function lineShape(line: string): LineShape {
  const [whole, quote = '', space = '', hashes, box, bullet, number] = prefix.exec(line)!;
  const markerStart = quote.length + space.length;
  let kind: LineKind = 'paragraph';
  if (hashes) kind = 'heading';
  else if (box) kind = 'task';
  else if (bullet) kind = 'bullet';
  else if (number) kind = 'numbered';
  else if (whole.length === line.length) kind = 'blank';
  else if (rule.test(line.slice(markerStart))) kind = 'rule';
  else if (readPhotoLine(line)) kind = 'photo';
  return {
    kind,
    quoted: quote !== '',
    markerStart,
    contentStart: isWordless({ kind }) ? line.length : whole.length,
    indent: space.replaceAll('\t', '    ').length,
    level: hashes?.length ?? Number(number ?? 0),
    checked: box === 'x' || box === 'X',
  };
}

/** Such a line is drawn as a whole, and can hold no letters. */
export function isWordless({ kind }: { kind: LineKind }): boolean {
  return kind === 'rule' || kind === 'photo';
}

export function isListItem({ kind }: { kind: LineKind }): boolean {
  return kind === 'bullet' || kind === 'numbered' || kind === 'task';
}
