import type { Reference, ReferenceReading, TextRange } from '@notebook/model';
import type { SentChanges } from './ChangeExchange';

export type StyleName =
  | 'heading'
  | 'bold'
  | 'italic'
  | 'struck'
  | 'highlight'
  | 'bullets'
  | 'numbers'
  | 'checklist'
  | 'quote';

export type CommandName =
  StyleName | 'indent' | 'outdent' | 'undo' | 'redo' | 'nextMatch' | 'previousMatch';

/** Words as they are shown, whatever their case and accents; or places in the stored text, and what they hold. */
export type Sought = { terms: readonly string[] } | { ranges: readonly TextRange[]; label: string };

export interface EditorSettings {
  label: string;
  placeholder: string;
  appearance: 'light' | 'dark';
  textScale: number;
  showMarks: boolean;
  reading: ReferenceReading;
}

export interface EditorStatus {
  focused: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** What is on at the caret. */
  styles: StyleName[];
  reference?: Reference;
  /** The reference names no book, as "v. 22", so the note decided what it means. */
  isInferred?: boolean;
  href?: string;
  /** While finding. `current` counts from 1. */
  matches?: { current: number; count: number };
}

export type EditorRequest =
  | { type: 'settings'; settings: EditorSettings }
  | { type: 'command'; name: CommandName }
  | { type: 'insert'; words: string }
  | { type: 'correct'; meant: Reference }
  | { type: 'find'; sought: Sought | null }
  | { type: 'focus' | 'blur' | 'forgetUndo' };

/** Both ways, messages arrive in order. `visit` tells one note's late messages from the next's. */
export type ToEditor = { visit: number } & (
  | { type: 'open'; text: string; settings: EditorSettings }
  | ({ type: 'changes' } & SentChanges)
  | { type: 'close' }
  | EditorRequest
);

export type EditorReport =
  | ({ type: 'changes' } & SentChanges)
  | { type: 'status'; status: EditorStatus }
  | { type: 'closed' };

/** `ready` comes at every start, also after the system has killed the web view. */
export type FromEditor = { type: 'ready' } | ({ visit: number } & EditorReport);
