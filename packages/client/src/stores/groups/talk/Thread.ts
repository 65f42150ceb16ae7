import type { AskedQuestion, GroupNote, Reply } from '@notebook/model';
import { computed, computedStruct, makeObservable } from 'mobx';
import type { SharePlace } from '../../../ports';
import type { RefusedWords } from './ActQueue';
import { RemoteList } from './RemoteList';
import type { Shown, TalkSource } from './TalkSource';
import { WordsBox, type ReplyDraft } from './WordsBox';

/** Also for the replies that release 0.1.0 cached. */
const untouched = { revision: 0, amenCount: 0, saidAmen: false };

/** The replies and answers under one shared note, and those being written. */
export class Thread {
  readonly replies: RemoteList<Reply>;
  readonly box: WordsBox;
  private readonly place: SharePlace;

  constructor(
    readonly shareId: string,
    private readonly findNote: () => GroupNote | undefined,
    private readonly source: TalkSource,
  ) {
    this.place = { groupId: source.groupId, shareId };
    this.box = this.boxAt(shareId);
    this.replies = new RemoteList({
      ...source,
      key: `replies/${shareId}`,
      version: () => `${this.note?.replyCount} ${this.note?.threadVersion}`,
      fetch: (service, query) => service.thread(this.place, query),
    });
    makeObservable(this, { shown: computed, begunAnswers: computedStruct });
  }

  get note(): GroupNote | undefined {
    return this.findNote();
  }

  /** The oldest first. */
  get shown(): Shown<Reply>[] {
    const sent = [...(this.replies.value ?? [])].sort((a, b) => a.position - b.position);
    const all = new Map<string, Shown<Reply>>(
      sent.map((reply) => [reply.id, { ...untouched, ...reply }]),
    );
    for (const act of this.source.queue.waiting) {
      if (!('shareId' in act) || act.shareId !== this.shareId) continue;
      const { id, createdAt } = act;
      const known = all.get(id);
      if (act.kind === 'replyRemoval') all.delete(id);
      else if (act.kind !== 'amen') {
        const author = { id: this.source.userId, displayName: '' };
        const blank = { ...untouched, id, author, createdAt, position: Infinity };
        all.set(id, { ...blank, ...known, ...act.words, isWaiting: true });
      } else if (known && known.saidAmen !== act.on) {
        all.set(id, { ...known, saidAmen: act.on, amenCount: known.amenCount + (act.on ? 1 : -1) });
      }
    }
    return [...all.values()];
  }

  get refused(): Extract<RefusedWords, { shareId: string }>[] {
    return this.source.queue.refused
      .filter((act) => 'shareId' in act)
      .filter((act) => act.shareId === this.shareId);
  }

  /** All that is being written here, by slot. */
  get drafts(): [string, ReplyDraft][] {
    return this.source.drafts.entries.filter(([slot]) => slot.split('/')[0] === this.shareId);
  }

  /** Without their text, so that typing redraws one box. */
  get begunAnswers(): { slot: string; question: AskedQuestion }[] {
    return this.drafts.flatMap(([slot, { question }]) => (question ? { slot, question } : []));
  }

  newSlot(): string {
    return `${this.shareId}/${this.source.newId()}`;
  }

  boxAt(slot: string, question?: AskedQuestion): WordsBox {
    const { shareId, source } = this;
    const deliver = ({ id, body }: ReplyDraft) =>
      source.queue.add({
        kind: 'reply',
        shareId,
        id,
        words: { ...source.wordsOf(body), question, revision: 0 },
      });
    return new WordsBox(source, slot, deliver, question);
  }

  editBox(reply: Reply): WordsBox {
    const { shareId, source } = this;
    const { id, language, psalmNumbering, question } = reply;
    return new WordsBox(source, `${shareId}/edit/${id}`, async ({ body }) => {
      const words = { body, language, psalmNumbering, question, revision: reply.revision + 1 };
      const kind = this.isUnsent(id) ? 'reply' : 'edit';
      return body === reply.body || source.queue.add({ kind, shareId, id, words });
    });
  }

  setAmen(id: string, on: boolean): Promise<void> {
    return this.source.queue.tap({ kind: 'amen', shareId: this.shareId, id, on });
  }

  /** What the group already reads is removed only with the server, so that "gone" is true. */
  async remove(id: string): Promise<void> {
    const { link, queue, drafts, catchUp } = this.source;
    const removal = { kind: 'replyRemoval', shareId: this.shareId, id } as const;
    // A reply that waits may have arrived, with only its answer lost.
    if (this.isUnsent(id)) await queue.add(removal);
    else {
      await link.call((service) => service.deleteReply(this.place, id));
      await Promise.all([queue.discard(removal), this.replies.refresh(), catchUp()]);
    }
    await drafts.set(`${this.shareId}/edit/${id}`, null);
  }

  private isUnsent(id: string) {
    return this.source.queue.waiting.some((act) => act.kind === 'reply' && act.id === id);
  }
}
