import type { ReferenceReading, TextEdit, TextRange } from '@notebook/model';
import type { Ref } from 'react';

export type Command = (text: string, selection: TextRange) => TextEdit | null;

/** The text being written. `text` is observable, so typing re-renders nothing around the surface. */
export interface TextSource {
  readonly text: string;
  write(text: string): void;
}

export interface SurfaceHandle {
  focus(at?: 'end'): void;
  run(command: Command): void;
  undo(): void;
}

export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  source: TextSource;
  reading: ReferenceReading;
  label: string;
  placeholder: string;
  onFocusChange(focused: boolean): void;
  onCanUndoChange(canUndo: boolean): void;
}
