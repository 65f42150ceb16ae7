import {
  chapterKeyOf,
  chapterOfKey,
  type ChapterKey,
  type PlanReading,
  type Reference,
} from '@notebook/model';
import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { JsonCache } from '../JsonCache';
import type { ReadingStore } from './ReadingStore';

interface OpenedChapter {
  planId: string;
  key: ChapterKey;
  marked?: true;
}

export interface PromptStep {
  /** First "Mark as read?", then the offer to write about the chapter. */
  kind: 'ask' | 'offer';
  reading: PlanReading;
  chapter: Reference;
}

/** Sends the reader to their Bible app, and has a question waiting when they come back. */
export class ReadingPrompt {
  private opened: OpenedChapter | null = null;
  private readonly cache: JsonCache;
  readonly restored: Promise<void>;

  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'area' | 'bibleLinks' | 'onClose'>,
    private readonly reading: ReadingStore,
  ) {
    makeObservable<this, 'opened'>(this, { opened: observableRef });
    this.cache = new JsonCache(workspace.area, 'reading/');
    // Another device may tick the chapter while the question is waiting.
    const stopReacting = reaction(
      () => this.step?.kind === 'ask' && this.step.reading.isRead(this.opened!.key),
      (answered) => answered && this.dismiss(),
    );
    workspace.onClose(() => {
      this.cache.close();
      stopReacting();
    });
    this.restored = this.restore();
  }

  get step(): PromptStep | null {
    const reading = this.opened && this.reading.find(this.opened.planId);
    if (!this.opened || !reading) return null;
    const { key, marked } = this.opened;
    return { kind: marked ? 'offer' : 'ask', reading, chapter: chapterOfKey(key) };
  }

  /** Opens the first unread chapter in plan order. */
  async continue(planId: string): Promise<void> {
    const chapter = this.reading.find(planId)?.standing.next?.chapters[0];
    if (chapter) await this.open(planId, chapter);
  }

  async open(planId: string, chapter: Reference): Promise<void> {
    this.dismiss();
    const key = chapterKeyOf(chapter);
    if (!(await this.workspace.bibleLinks.open(chapter))) return;
    if (this.reading.find(planId)?.isRead(key) === false) this.remember({ planId, key });
  }

  markAsRead(): void {
    const { opened } = this;
    if (!opened) return;
    runInAction(() => {
      this.reading.mark(opened.planId, [opened.key], true);
      this.remember({ ...opened, marked: true });
    });
  }

  dismiss(): void {
    if (this.opened) this.remember(null);
  }

  // Stored, because the system often ends the app while the reader is in another one.
  private remember(opened: OpenedChapter | null) {
    if (this.cache.isClosed) return;
    runInAction(() => (this.opened = opened));
    void this.cache.write([['opened', opened?.marked ? null : opened]]);
  }

  private async restore() {
    const stored = await this.cache.read<OpenedChapter>('opened');
    runInAction(() => (this.opened ??= stored));
  }
}
