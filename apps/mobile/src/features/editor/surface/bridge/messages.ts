import type {
  LinkTarget,
  Reference,
  ReferenceReading,
  TextChange,
  TextRange,
} from '@notebook/model';
import type { ShownPhoto } from '@/components/photos';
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
export type Sought =
  { terms: readonly string[] } | { ranges: readonly TextRange[]; first: number; label: string };

export interface EditorSettings {
  label: string;
  placeholder: string;
  photoLabel: string;
  appearance: 'light' | 'dark';
  textScale: number;
  showMarks: boolean;
  reading: ReferenceReading;
}

export interface EditorStatus {
  focused: boolean;
  hasCaret?: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** What is on at the caret. */
  styles: StyleName[];
  reference?: Reference;
  /** The reference names no book, as "v. 22", so the note decided what it means. */
  isInferred?: boolean;
  href?: string;
  /** The note that the link at the caret leads to. */
  noteId?: string;
  /** What was typed after an open `[[`. */
  linkSought?: string;
  /** While finding. `current` counts from 1. */
  matches?: { current: number; count: number };
}

/** The note that Enter links to, while these are the words after `[[`. */
export interface LinkOffer {
  sought: string;
  note: LinkTarget;
}

/** An edit that the writer made outside the text, such as adding a photo. Undo takes it back. */
export interface OutsideEdit {
  changes: TextChange[];
  /** Where the caret goes, in the changed text. */
  caret?: number;
}

export type DraftChanges = SentChanges & { byWriter?: Pick<OutsideEdit, 'caret'> };

/** `request` is new each time that the editor is without the photo. */
export interface WantedPhoto {
  id: string;
  request: number;
}

export type PhotoReport =
  | { type: 'wantPhotos'; photos: WantedPhoto[] }
  | { type: 'openPhoto'; index: number }
  | { type: 'picture'; address: string };

export type EditorRequest =
  | { type: 'settings'; settings: EditorSettings }
  | { type: 'command'; name: CommandName }
  | { type: 'insert'; words: string }
  | { type: 'link'; note: LinkTarget }
  | { type: 'offerLink'; offer: LinkOffer | null }
  | { type: 'correct'; meant: Reference }
  | { type: 'reveal'; position: number }
  | { type: 'find'; sought: Sought | null }
  | { type: 'photo'; id: string; shown: ShownPhoto }
  | { type: 'focus' | 'blur' | 'forgetUndo' };

/** Both ways, messages arrive in order. `visit` tells one note's late messages from the next's. */
export type ToEditor = { visit: number } & (
  | { type: 'open'; text: string; settings: EditorSettings }
  | ({ type: 'changes' } & DraftChanges)
  | { type: 'close' }
  | EditorRequest
);

export type EditorReport =
  | ({ type: 'changes' } & SentChanges)
  | { type: 'status'; status: EditorStatus }
  | { type: 'caret'; position: number }
  | PhotoReport
  | { type: 'closed' };

/** `ready` comes at every start, also after the system has killed the web view. */
export type FromEditor = { type: 'ready' } | ({ visit: number } & EditorReport);
