import type { ReferenceReading, TextEdit, TextRange } from '@notebook/model';
import type { ReactNode, Ref } from 'react';

export type Command = (text: string, selection: TextRange) => TextEdit | null;

/** The text being written. `text` is observable, so typing re-renders nothing around the surface. */
export interface TextSource {
  readonly text: string;
  write(text: string): void;
}

export interface SurfaceHandle {
  focus(): void;
  run(command: Command): void;
  undo(): void;
}

/** `source` must not change while the surface is mounted. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  source: TextSource;
  reading: ReferenceReading;
  label: string;
  placeholder: string;
  autoFocus: boolean;
  onFocusChange(focused: boolean): void;
  onCanUndoChange(canUndo: boolean): void;
}

export interface WritingFrameProps {
  /** Scrolls. */
  children: ReactNode;
  /** Stays at the bottom, and rides on the keyboard. */
  bar: ReactNode;
}
