import { makeObservable, observable, runInAction } from 'mobx';
import type { Ports, ShownFile } from '../../ports';
import { Backoff } from '../../sync/Backoff';

/** One photo on a screen. It keeps trying until it has the file or is closed. */
export class PhotoView {
  /** `absent`: the server has no such file, mostly because another device has yet to send it. */
  state: 'loading' | 'ready' | 'offline' | 'absent' = 'loading';
  uri: string | undefined = undefined;
  private readonly backoff: Backoff;
  private readonly unsubscribe: () => void;
  private file: ShownFile | undefined;
  private isClosed = false;

  constructor(
    private readonly find: (isWanted: () => boolean) => Promise<ShownFile | undefined>,
    { clock, lifecycle }: Pick<Ports, 'clock' | 'lifecycle'>,
  ) {
    makeObservable(this, { state: observable, uri: observable });
    this.backoff = new Backoff(clock);
    this.unsubscribe = lifecycle.subscribe((event) => {
      if (!this.backoff.isWaiting || (event !== 'online' && event !== 'foreground')) return;
      this.backoff.reset();
      void this.load();
    });
    void this.load();
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    this.backoff.reset();
    this.file?.release();
  }

  private async load() {
    const found = await this.find(() => !this.isClosed).catch(() => null);
    if (this.isClosed) return found?.release();
    if (found) this.file = found;
    else this.backoff.wait(() => void this.load());
    runInAction(() => {
      this.uri = found?.uri;
      this.state = found ? 'ready' : found === null ? 'offline' : 'absent';
    });
  }
}
