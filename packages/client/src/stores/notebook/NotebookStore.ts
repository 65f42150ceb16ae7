import type { CollectionName, Note, PersonalDocument } from '@notebook/model';
import type { Damage, Replica } from '../../replica';

export interface DamagedDocument extends Damage {
  /** The copy that came back from the server, if one has. */
  doc: PersonalDocument | undefined;
  dismiss(): void;
}

const worked = ['notes', 'lists', 'planProgress'] as const satisfies CollectionName[];
/** Ticks come daily, and each is little to lose. */
const readingsLikeOneNote = 7;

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

  /** A count that grows with what there is to lose: notes, lists, plans and chapters read. */
  get amountOfWork(): number {
    const { replica } = this;
    const plans = replica.all('planProgress');
    const readings = plans.reduce((sum, { readKeys }) => sum + readKeys.length, 0);
    const documents = worked.reduce((sum, name) => sum + replica.all(name).length, 0);
    return documents + Math.floor(readings / readingsLikeOneNote);
  }

  /** Whether Recently deleted holds anything, which no other device does. */
  get hasDeleted(): boolean {
    const { trash, deletedLabels } = this.replica;
    return (
      trash.entries().length > 0 || deletedLabels.entries().some(([, label]) => !label.withdrawn)
    );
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

  /** Hears of changes to such work, and not of old ones being read. Returns the way to stop. */
  onWork(listener: (madeHere: boolean) => void): () => void {
    return this.replica.onChange((name, id) => {
      if (this.isLoaded && worked.some((own) => own === name))
        listener(this.replica.isUnsent(name, id));
    });
  }

  /** Resolves once all is in storage, open drafts included. Rejects if it is not. */
  flush(): Promise<void> {
    return this.replica.flush();
  }
}
