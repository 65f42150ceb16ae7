import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { coalesce } from '../coalesce';
import type { JsonCache } from '../../JsonCache';
import { ignoreServiceError, type GroupLink } from '../GroupLink';

interface Source<T> {
  link: GroupLink;
  cache: JsonCache;
  key: string;
  /** Observable. It changes whenever the server's answer may have. */
  version(): string;
  fetch(): Promise<T>;
}

/** Something that is fetched only while a screen shows it. Offline, its last view stays. */
export class RemoteView<T> {
  value: T | null = null;

  constructor(private readonly source: Source<T>) {
    makeObservable(this, { value: observableRef });
  }

  /** Returns the way to stop. */
  watch(): () => void {
    const { version, link } = this.source;
    return reaction(() => `${version()} ${link.state}`, this.refresh, { fireImmediately: true });
  }

  readonly refresh = coalesce(async () => {
    const { cache, key, fetch } = this.source;
    if (this.value === null) this.show(await cache.read<T>(key));
    try {
      this.show(await fetch());
      await cache.write([[key, this.value]]);
    } catch (error) {
      ignoreServiceError(error);
    }
  });

  private show(value: T | null) {
    runInAction(() => (this.value = value));
  }
}
