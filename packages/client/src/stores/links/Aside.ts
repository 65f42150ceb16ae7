import type { Reference } from '@notebook/model';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { soughtPassages, type Query } from '../search/matching/query';

export type AsideStep =
  | { kind: 'note'; id: string; query?: Query }
  | { kind: 'passage'; passage: Reference }
  | { kind: 'backlinks'; id: string }
  | { kind: 'search' };

/** What is being looked at without leaving the open note. Observable. */
export class Aside {
  /** Back retraces them. */
  steps: readonly AsideStep[] = [];
  /** The open note, once it has the caret. A search result then opens beside it. */
  draftId: string | null = null;
  /** False when it was closed on the way to something else. */
  returnsToCaret = true;

  constructor() {
    makeObservable(this, {
      steps: observableRef,
      draftId: observable,
      isOpen: computed,
      open: action,
      follow: action,
      back: action,
      close: action,
      setDraft: action,
    });
  }

  get isOpen(): boolean {
    return this.steps.length > 0;
  }

  open(step: AsideStep): void {
    this.steps = [step];
  }

  /** Shows what a search found, if opening it would take the draft away. Says whether it did. */
  takeResult(id: string, query: Query): boolean {
    const isFound = query.terms.length + soughtPassages(query).length > 0;
    if (!isFound || this.draftId === null || this.draftId === id) return false;
    this.open({ kind: 'note', id, query });
    return true;
  }

  follow(step: AsideStep): void {
    this.steps = [...this.steps, step];
  }

  back(): void {
    this.steps = this.steps.slice(0, -1);
  }

  close(returnsToCaret = true): void {
    this.returnsToCaret = returnsToCaret;
    this.steps = [];
  }

  setDraft(id: string | null): void {
    this.draftId = id;
  }
}
