import {
  allPages,
  cleanText,
  type Language,
  type PsalmNumbering,
  type Reply,
} from '@notebook/model';
import { action, makeObservable, observableRef } from 'mobx';
import type { SharePlace } from '../../../ports';
import type { Feed } from './Feed';
import type { JsonCache } from '../../JsonCache';
import type { GroupLink } from '../GroupLink';
import { RemoteView } from './RemoteView';

export interface ReplyDraft {
  /** Kept until the text changes, so that sending again after a lost answer adds no second reply. */
  id: string;
  body: string;
}

interface ThreadSource {
  link: GroupLink;
  cache: JsonCache;
  feed: Feed;
  newId(): string;
  catchUp(): Promise<void>;
}

/** The replies under one shared note, and the reply being written. */
export class Thread {
  draft: ReplyDraft | null = null;
  readonly replies: RemoteView<Reply[]>;
  private readonly draftKey: string;

  constructor(
    private readonly place: SharePlace,
    private readonly source: ThreadSource,
  ) {
    const { link, cache, feed } = source;
    this.draftKey = `draft/${place.shareId}`;
    this.replies = new RemoteView({
      link,
      cache,
      key: `replies/${place.shareId}`,
      version() {
        const note = feed.find(place.shareId);
        return `${note?.replyCount} ${note?.activity}`;
      },
      fetch: () => allPages((after) => link.call((service) => service.replies(place, after))),
    });
    makeObservable(this, { draft: observableRef, write: action });
    void cache.read<ReplyDraft>(this.draftKey).then(action((stored) => (this.draft ??= stored)));
  }

  /** Stored with each keystroke, since tapping a reference leaves the app. */
  write(body: string): void {
    this.draft = body === '' ? null : { id: this.source.newId(), body: cleanText(body) };
    void this.source.cache.write([[this.draftKey, this.draft]]);
  }

  /** When this fails, the draft stays. */
  async send(language: Language, psalmNumbering?: PsalmNumbering): Promise<void> {
    const { draft, place } = this;
    if (!draft) return;
    const reply = { body: draft.body, language, psalmNumbering };
    await this.source.link.call((service) => service.sendReply(place, draft.id, reply));
    // Words typed while the reply was on its way begin the next one.
    const typed = this.draft?.body ?? '';
    if (typed.startsWith(draft.body)) this.write(typed.slice(draft.body.length).trimStart());
    await this.refresh();
  }

  async remove(replyId: string): Promise<void> {
    await this.source.link.call((service) => service.deleteReply(this.place, replyId));
    await this.refresh();
  }

  private async refresh() {
    await Promise.all([this.replies.refresh(), this.source.catchUp()]);
  }
}
