import { cleanText, type AskedQuestion } from '@notebook/model';
import type { CachedMap } from './CachedMap';

export interface ReplyDraft {
  /** Kept until the text changes, so that sending the same words twice adds them once. */
  id: string;
  body: string;
  question?: AskedQuestion;
}

export interface BoxSource {
  drafts: CachedMap<ReplyDraft>;
  newId(): string;
}

/** One place to write in. It is stored with each keystroke, since tapping a reference leaves the app. */
export class WordsBox {
  constructor(
    private readonly source: BoxSource,
    private readonly slot: string,
    /** Resolves to whether the words are safe on the device. */
    private readonly deliver: (draft: ReplyDraft) => Promise<boolean>,
    private readonly question?: AskedQuestion,
  ) {}

  /** Observable. */
  get text(): string {
    return this.source.drafts.get(this.slot)?.body ?? '';
  }

  write(text: string): void {
    const { drafts, newId } = this.source;
    const draft = { id: newId(), body: cleanText(text), question: this.question };
    void drafts.set(this.slot, text === '' ? null : draft);
  }

  /** Empties the box at once, and needs no network. */
  async send(deliver = this.deliver): Promise<void> {
    const { drafts } = this.source;
    const draft = drafts.get(this.slot);
    const body = draft?.body.trim();
    if (draft && body) await drafts.handOver(this.slot, deliver({ ...draft, body }));
  }
}
