import { reaction } from 'mobx';
import type { Connection, News } from '../../sync/Connection';
import type { CommunityStore } from './CommunityStore';

/** Keeps groups fresh: by the socket while there is one, else by polling. */
export class LiveUpdates {
  private readonly watchers = new Set<{ groupId?: string }>();
  private isStarted = false;

  constructor(
    private readonly community: CommunityStore,
    private readonly connection: Connection,
  ) {}

  /** Returns the way to stop. */
  start(): () => void {
    const unfollow = this.connection.follow('groups', (news) => void this.hear(news));
    const stopPacing = reaction(
      () => [this.connection.live?.connected, this.community.link.state],
      () => this.pollLater(),
    );
    this.isStarted = true;
    this.poll();
    return () => {
      this.isStarted = false;
      stopPacing();
      unfollow();
    };
  }

  /**
   * A screen that shows groups calls this, which makes polling quick. One that shows a group's notes
   * names it, and so hears of each edit to them. Returns the way to stop.
   */
  watch(groupId?: string): () => void {
    const watcher = { groupId };
    if (this.watchers.add(watcher).size === 1) this.poll();
    this.tellWhatIsOpen();
    return () => {
      this.watchers.delete(watcher);
      this.tellWhatIsOpen();
    };
  }

  private tellWhatIsOpen() {
    const groupIds = [...this.watchers].flatMap(({ groupId }) => groupId ?? []);
    this.connection.live?.watchGroups(this.connection.isInBackground ? [] : groupIds);
  }

  private async hear(news: News) {
    const { type } = news;
    if (type === 'account' || type === 'dropped') return;
    if (type === 'offline') return this.connection.report('groups', 'network');
    this.tellWhatIsOpen();
    if (type === 'online' || type === 'foreground' || type === 'background') return this.poll();
    const group = news.type === 'group' && this.community.find(news.groupId);
    if (!group) return this.community.refresh();
    await group.catchUp();
    await this.community.store();
  }

  private get isAwake() {
    return this.isStarted && !this.connection.isInBackground;
  }

  private poll() {
    this.connection.cancelPoll('groups');
    if (this.isAwake) void this.community.refresh().finally(() => this.pollLater());
  }

  private pollLater() {
    if (this.isAwake)
      this.connection.pollLater('groups', this.watchers.size > 0, () => this.poll());
  }
}
