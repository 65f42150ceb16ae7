import { ChangeSet, type ChangeSpec } from '@codemirror/state';
import { applyChange, type TextChange } from '@notebook/model';

/** `offset` is where the text that the changes speak of starts in the document. */
export function toChangeSpec(changes: readonly TextChange[], offset = 0): ChangeSpec[] {
  return changes.map(({ start, end, text }) => ({
    from: offset + start,
    to: offset + end,
    insert: text,
  }));
}

/** Lines end only at `\n`, so that offsets match a stored text that holds carriage returns. */
export function toChangeSet(changes: readonly TextChange[], length: number): ChangeSet {
  return ChangeSet.of(toChangeSpec(changes), length, '\n');
}

export function applyChangeSet(text: string, changes: ChangeSet): string {
  changes.iterChanges((from, to, start, _end, inserted) => {
    text = applyChange(text, { start, end: start + to - from, text: inserted.toString() });
  });
  return text;
}
