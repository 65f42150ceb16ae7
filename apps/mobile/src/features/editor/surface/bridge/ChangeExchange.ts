import { ChangeSet } from '@codemirror/state';

export interface SentChanges {
  /** A `ChangeSet` as JSON. */
  changes: unknown;
  /** How many of the other side's changes it was made after. */
  seen: number;
}

/**
 * One end of the link between the draft and the editor. Each applies its own changes at once and
 * sends them once. Changes that cross on the way are moved over each other, alike at both ends.
 */
export class ChangeExchange {
  private received = 0;
  private confirmed = 0;
  private unconfirmed: ChangeSet[] = [];

  /** Where both insert at one place, the typist's words come first, so that a word stays whole. */
  constructor(private readonly side: 'editor' | 'draft') {}

  send(changes: ChangeSet): SentChanges {
    this.unconfirmed.push(changes);
    return { changes: changes.toJSON(), seen: this.received };
  }

  /** The changes as they apply to this side's text. */
  receive({ changes, seen }: SentChanges): ChangeSet {
    const isOursFirst = this.side === 'editor';
    let theirs = ChangeSet.fromJSON(changes);
    this.unconfirmed = this.unconfirmed.slice(seen - this.confirmed).map((ours) => {
      const moved = ours.map(theirs, isOursFirst);
      theirs = theirs.map(ours, !isOursFirst);
      return moved;
    });
    this.confirmed = seen;
    this.received++;
    return theirs;
  }
}
