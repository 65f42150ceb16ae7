import type { NoteDraft } from '@notebook/client';
import { changesBetween } from '@notebook/model';
import { reaction } from 'mobx';
import { ChangeExchange, type SentChanges } from './ChangeExchange';
import { applyChangeSet, toChangeSet } from './changeSets';
import type { DraftChanges, OutsideEdit } from './messages';

/** Gives the draft each of the editor's changes, and the editor every other change to the draft. */
export class DraftLink {
  private readonly exchange = new ChangeExchange('draft');
  private readonly stopFollowing: () => void;
  private text: string;

  /** It takes over one `open` of the draft. */
  constructor(
    readonly draft: NoteDraft,
    private readonly send: (changes: DraftChanges) => void,
  ) {
    this.text = draft.body;
    this.stopFollowing = reaction(
      () => draft.body,
      (body) => {
        if (body === this.text) return;
        const changes = toChangeSet(changesBetween(this.text, body), this.text.length);
        this.text = body;
        send(this.exchange.send(changes));
      },
    );
  }

  receive(changes: SentChanges): void {
    this.text = applyChangeSet(this.text, this.exchange.receive(changes));
    this.draft.setBody(this.text);
  }

  edit({ changes, caret }: OutsideEdit): void {
    const set = toChangeSet(changes, this.text.length);
    this.text = applyChangeSet(this.text, set);
    this.draft.setBody(this.text);
    this.send({ ...this.exchange.send(set), byWriter: { caret } });
  }

  close(): void {
    this.stopFollowing();
    this.draft.close();
  }
}
