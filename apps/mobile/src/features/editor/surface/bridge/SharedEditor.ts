import type { NoteDraft } from '@notebook/client';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { DraftLink } from './DraftLink';
import type { FromEditor, ToEditor } from './messages';
import type { Surface } from './Surface';

/** A place on screen that wants the editor. */
export interface Slot {
  name: string;
  surface: Surface;
}

/** The app's side of the one editor, which it hands one note after another. */
export class SharedEditor {
  /** Screens lie on top of each other, so the latest has the editor. */
  private slots: readonly Slot[] = [];
  private held: Slot | undefined;
  private isReady = false;
  private visit = 0;
  /** A draft stays open until the editor has said that it has sent its last change. */
  private readonly links = new Map<number, DraftLink>();

  constructor(
    private readonly openDraft: (id: string) => NoteDraft,
    private readonly send: (message: ToEditor) => void,
  ) {
    makeObservable<this, 'slots' | 'setSlots'>(this, {
      slots: observableRef,
      setSlots: action,
      front: computed,
    });
  }

  /** Observable. */
  get front(): Slot | undefined {
    return this.slots.at(-1);
  }

  /** Returns the way to take it away again. */
  add(slot: Slot): () => void {
    this.setSlots([...this.slots, slot]);
    return () => this.setSlots(this.slots.filter((other) => other !== slot));
  }

  /** Opens this slot's note, once the editor has been moved there. Undo starts afresh. */
  hold(slot: Slot | undefined): void {
    if (this.links.has(this.visit)) this.send({ type: 'close', visit: this.visit });
    const visit = ++this.visit;
    this.held?.surface.connect(null);
    this.held = slot;
    if (!slot || !this.isReady) return;

    const { surface } = slot;
    const draft = this.openDraft(surface.noteId);
    const link = new DraftLink(draft, (sent) => this.send({ type: 'changes', visit, ...sent }));
    this.links.set(visit, link);
    this.send({ type: 'open', visit, text: draft.body, settings: surface.settings! });
    surface.connect((request) => this.send({ ...request, visit }), link);
  }

  receive(message: FromEditor): void {
    if (message.type === 'ready') {
      this.stop();
      this.isReady = true;
      return this.hold(this.held);
    }
    const link = this.links.get(message.visit);
    if (!link) return;
    if (message.type === 'changes') link.receive(message);
    else if (message.type === 'closed') {
      this.links.delete(message.visit);
      link.close();
    } else if (message.visit === this.visit) {
      const { surface } = this.held!;
      if (message.type !== 'status') return surface.hear(message);
      if (surface.status.focused && !message.status.focused) link.draft.flush();
      surface.report(message.status);
    }
  }

  /** The editor has gone, and will send nothing more. */
  stop(): void {
    this.isReady = false;
    for (const link of this.links.values()) link.close();
    this.links.clear();
  }

  private setSlots(slots: readonly Slot[]) {
    this.slots = slots;
  }
}
