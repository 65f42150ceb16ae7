import type { NoteDraft } from '@notebook/client';
import { notePassages, NoteScanner, type NotePassages } from '@notebook/model';
import { compareStructural, computed, type IComputedValue } from 'mobx';

type Shown = Pick<NotePassages, 'main' | 'chips'>;

const byDraft = new WeakMap<NoteDraft, IComputedValue<Shown>>();

/** For an observer. A note is saved often, so only changed lines are scanned, and once for all who ask. */
export function passagesOf(draft: NoteDraft): Shown {
  if (!byDraft.has(draft)) {
    const scanner = new NoteScanner();
    const read = () => {
      const { main, chips } = notePassages(draft.note, scanner);
      return { main, chips };
    };
    byDraft.set(draft, computed(read, { equals: compareStructural }));
  }
  return byDraft.get(draft)!.get();
}
