import type { Line } from './splitSentences';

export type Side = 'local' | 'remote';

export const sides: readonly Side[] = ['remote', 'local'];

/** A sentence as one version has it, or several where a side split or joined them. */
export interface Form {
  text: string;
  gap: string;
  firstLine: Line;
  lastLine: Line;
}

export type Forms = Partial<Record<Side | 'base', Form>>;

/** A part of the merged text, with the forms that it came from. They say where its line breaks. */
export interface Piece extends Forms {
  text: string;
  /** For a piece whose forms cannot say whether it starts a line. */
  startsLine?: boolean;
  /** For a piece that one side moved, while the other may have ticked it. */
  marker?: string;
  conflict?: TextConflict;
}

/** What a merge could not settle. `forms` are the sentence as each device left it. */
export type TextConflict =
  /** The text has both, one after the other. */
  | { kind: 'pair'; forms: [string, string] }
  /** The text has one side's rewrite with the other's added words. */
  | { kind: 'joined'; forms: [string, string]; text: string }
  /** The text has a sentence that one side changed and the other deleted. */
  | { kind: 'deleted'; forms: [string, ''] };
