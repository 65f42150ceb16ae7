import type { Ports, StorageArea, TokenSource } from '../ports';
import type { Replica } from '../replica';
import type { LabelStore } from '../stores/labels';
import type { NotebookStore } from '../stores/notebook/NotebookStore';
import type { DeviceSettings, PreferencesStore } from '../stores/preferences';
import type { BibleLinks } from '../stores/scripture';
import type { SyncEngine } from '../sync';

export interface Owner {
  /** Null for work done without an account. */
  userId: string | null;
  token: TokenSource;
}

/** What every feature's stores are built from. */
export interface WorkspaceCore extends Owner {
  ports: Ports;
  /** This owner's storage, erased on sign-out. A cache keeps to a key prefix of its own. */
  area: StorageArea;
  /** For stores. Screens read `notebook`. */
  replica: Replica;
  notebook: NotebookStore;
  sync: SyncEngine;
  device: DeviceSettings;
  preferences: PreferencesStore;
  tags: LabelStore<'tags'>;
  speakers: LabelStore<'speakers'>;
  series: LabelStore<'series'>;
  bibleLinks: BibleLinks;
  /** Runs when the workspace closes, before its storage may be erased. */
  onClose(release: () => void | Promise<void>): void;
}
