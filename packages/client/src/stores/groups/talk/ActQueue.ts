import { timestampOf, type Refusal, type Timestamp, type GroupWords } from '@notebook/model';
import { computed, makeObservable } from 'mobx';
import { RefusedError, type Ports } from '../../../ports';
import { isFinal } from '../../../sync/ShareQueue';
import type { JsonCache } from '../../JsonCache';
import { coalesce } from '../coalesce';
import { endsAccess, ignoreServiceError, type GroupLink } from '../GroupLink';
import { keyOf, perform, type Act } from './Act';
import { CachedMap } from './CachedMap';

export type Queued = Act & {
  order: number;
  createdAt: Timestamp;
  /** Refused words stay here until their writer changes, keeps or discards them. */
  refusal?: Refusal & Pick<RefusedError, 'word' | 'revision'>;
};

export type RefusedWords = Extract<Queued, { words: GroupWords }> &
  Required<Pick<Queued, 'refusal'>>;

interface QueueSource {
  groupId: string;
  link: GroupLink;
  cache: JsonCache;
  clock: Ports['clock'];
  /** Fetches the lists that these have changed. */
  showResults(sent: Act[]): Promise<void>;
}

const retryMs = 30_000;

/** What a member has done in one group and the server does not show yet. */
export class ActQueue {
  readonly whenLoaded: Promise<void>;
  private readonly acts: CachedMap<Queued>;
  private readonly errors = new WeakMap<Act, RefusedError>();
  /** Sending one of these again could bring back what has been removed since. */
  private readonly accepted = new WeakSet<Act>();
  private cancelRetry?: () => void;

  constructor(private readonly source: QueueSource) {
    this.acts = new CachedMap(source.cache.section('queue'));
    this.whenLoaded = this.acts.whenLoaded;
    makeObservable(this, { waiting: computed, refused: computed });
  }

  /** The oldest first. */
  get all(): Queued[] {
    return this.acts.values.sort((a, b) => a.order - b.order);
  }

  get waiting(): Queued[] {
    return this.all.filter((act) => !act.refusal);
  }

  get refused(): RefusedWords[] {
    return this.all.filter((act): act is RefusedWords => act.refusal !== undefined);
  }

  /** Resolves to whether the device has stored it. */
  add(act: Act): Promise<boolean> {
    const { order, createdAt } = this.acts.get(keyOf(act)) ?? {
      order: (this.all.at(-1)?.order ?? 0) + 1,
      createdAt: timestampOf(this.source.clock.now()),
    };
    const stored = this.acts.set(keyOf(act), { ...act, order, createdAt, refusal: undefined });
    void this.flush();
    return stored;
  }

  /** For an act without words. Rejects if the server is there and refuses it. */
  async tap(act: Act): Promise<void> {
    void this.add(act);
    const queued = this.acts.get(keyOf(act))!;
    await this.flush();
    if (this.errors.has(queued)) throw this.errors.get(queued);
  }

  reword(act: RefusedWords, body: string): void {
    void this.acts.set(keyOf(act), { ...act, words: { ...act.words, body } } as Queued);
  }

  sendAgain(act: RefusedWords): void {
    if (!('shareId' in act)) return void this.add(act);
    const newer = act.refusal.revision;
    const revision = newer === undefined ? act.words.revision : newer + 1;
    void this.add({ ...act, words: { ...act.words, revision } });
  }

  discard(act: Act, isSafe = Promise.resolve(true)): Promise<void> {
    return this.acts.handOver(keyOf(act), isSafe);
  }

  readonly flush = coalesce(async () => {
    const { link, cache, clock, showResults } = this.source;
    await this.whenLoaded;
    this.cancelRetry?.();
    if (cache.isClosed || this.waiting.length === 0) return;
    // Each poll tries too, but with a socket those are minutes apart.
    this.cancelRetry = clock.after(retryMs, () => void this.flush());
    const sent: Queued[] = [];
    try {
      for (const act of this.waiting) {
        if (!cache.isClosed && this.isCurrent(act) && (await this.send(act))) sent.push(act);
      }
    } catch (error) {
      ignoreServiceError(error);
    }
    if (sent.length === 0) return;
    await showResults(sent);
    // Until the lists show them, they would vanish from the screen.
    if (link.state !== 'online') return;
    await Promise.all(sent.filter((act) => this.isCurrent(act)).map((act) => this.discard(act)));
    if (this.waiting.length === 0) this.cancelRetry();
  });

  private async send(act: Queued) {
    if (this.accepted.has(act)) return true;
    try {
      await this.source.link.call((service) => perform(service, this.source.groupId, act));
      this.accepted.add(act);
      return true;
    } catch (error) {
      if (!isFinal(error) || endsAccess(error)) throw error;
      this.errors.set(act, error);
      const refusal = { ...error, message: error.message };
      if (this.isCurrent(act))
        await this.acts.set(keyOf(act), 'words' in act ? { ...act, refusal } : null);
      return false;
    }
  }

  private isCurrent(act: Queued) {
    return this.acts.get(keyOf(act)) === act;
  }
}
