import type { NewsLevel, NotificationSettings } from '@notebook/model';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { PushService } from '../../ports';
import { ignoreServiceError } from '../groups/GroupLink';

/** What the account is told of. The server acts on it, so a change shows once the server has it. */
export class NewsSettings {
  values: NotificationSettings | null = null;
  problem: 'notLoaded' | 'notSaved' | null = null;
  private queue = Promise.resolve();

  constructor(private readonly service: PushService) {
    makeObservable(this, { values: observableRef, problem: observableRef });
  }

  levelOf(groupId: string): NewsLevel | null {
    return this.values && (this.values.groups.find(({ id }) => id === groupId)?.level ?? 'all');
  }

  load(): Promise<void> {
    return this.readAfter();
  }

  setLevel(groupId: string, level: NewsLevel): Promise<void> {
    return this.readAfter(() => this.service.setLevel(groupId, level));
  }

  setFriendRequests(isWanted: boolean): Promise<void> {
    return this.readAfter(() => this.service.setFriendRequests(isWanted));
  }

  private readAfter(change?: () => Promise<void>) {
    return (this.queue = this.queue.then(async () => {
      try {
        await change?.();
        const values = await this.service.settings();
        runInAction(() => Object.assign(this, { values, problem: null }));
      } catch (error) {
        ignoreServiceError(error);
        runInAction(() => (this.problem = change ? 'notSaved' : 'notLoaded'));
      }
    }));
  }
}
