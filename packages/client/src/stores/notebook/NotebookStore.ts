import type { Note, PersonalDocument } from '@notebook/model';
import type { Damage, Replica } from '../../replica';

export interface DamagedDocument extends Damage {
  /** The copy that came back from the server, if one has. */
  doc: PersonalDocument | undefined;
  dismiss(): void;
}

/** What screens may know of this device's copy as a whole. Observable. */
export class NotebookStore {
  constructor(private readonly replica: Replica) {}

  /** False while older notes are still being read from storage. */
  get isLoaded(): boolean {
    return this.replica.loaded;
  }

  /** In no order. */
  get notes(): readonly Note[] {
    return this.replica.all('notes');
  }

  note(id: string): Note | undefined {
    return this.replica.get('notes', id);
  }

  /** With what was typed a moment ago. */
  latest(id: string): Note | undefined {
    this.replica.flushDrafts();
    return this.note(id);
  }

  get damaged(): DamagedDocument[] {
    const { replica } = this;
    return replica.damage.entries().map(([key, damage]) => ({
      ...damage,
      doc: replica.get(damage.collection, damage.id),
      dismiss: () => replica.damage.delete(key),
    }));
  }

  /** Hears of changes to notes, and not of old ones being read. Returns the way to stop. */
  onNoteChange(listener: () => void): () => void {
    return this.replica.onChange((name) => name === 'notes' && this.isLoaded && listener());
  }

  /** Resolves once all is in storage, open drafts included. Rejects if it is not. */
  flush(): Promise<void> {
    return this.replica.flush();
  }
}
