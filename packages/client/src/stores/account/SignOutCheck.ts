import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Workspace } from '../../workspace';

/** A weak link or a long first download must not keep anyone from leaving. */
const patienceMs = 8000;

/**
 * What signing out would cost. An empty queue proves nothing, since a restored server lacks work
 * that it once accepted, so only the server's own answer counts.
 */
export class SignOutCheck {
  server: 'asking' | 'confirmed' | 'unconfirmed' = 'asking';
  /** The text of each reply that is still being written. */
  replies: string[] = [];

  constructor(private readonly workspace: Workspace) {
    makeObservable(this, { server: observable, replies: observableRef });
  }

  /** Whether anything may exist only on this device. Observable. */
  get isRisky(): boolean {
    const { sync, photos } = this.workspace;
    const unsent = sync.unsentCount + photos.unsentCount + this.replies.length;
    return unsent > 0 || this.server === 'unconfirmed';
  }

  /** Sends what is waiting, and says whether signing out now loses nothing. */
  async run(): Promise<boolean> {
    const { community, sync, photos, ports } = this.workspace;
    const replies = await community.unsentReplies();
    runInAction(() => (this.replies = replies.map(({ body }) => body)));
    await new Promise<void>((resolve) => {
      const finish = (isConfirmed: boolean) => {
        stopWaiting();
        runInAction(() => (this.server = isConfirmed ? 'confirmed' : 'unconfirmed'));
        resolve();
      };
      const stopWaiting = ports.clock.after(patienceMs, () => finish(false));
      // The server knows which photos it lacks only once it has the words.
      void sync
        .confirm()
        .then((hasWords) => hasWords && photos.confirm())
        .then(finish);
    });
    return !this.isRisky;
  }
}
