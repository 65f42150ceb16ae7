import type { LiveMessage } from '@notebook/model';
import { reaction } from 'mobx';
import type { LifecycleEvent } from '../../ports';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { CommunityStore } from './CommunityStore';

/** With the socket up, polling only guards against a message that was lost. */
const pollMs = { watched: 4_000, unwatched: 60_000, live: 300_000 };

/** Keeps groups fresh: by the socket while there is one, else by polling. */
export class LiveUpdates {
  private watchers = 0;
  private resting = true;
  private cancelPoll = () => {};

  constructor(
    private readonly community: CommunityStore,
    private readonly workspace: Pick<WorkspaceCore, 'sync' | 'ports'>,
  ) {}

  /** Returns the way to stop. */
  start(): () => void {
    const { sync, ports } = this.workspace;
    const releases = [
      sync.onLive((message) => void this.hear(message)),
      ports.lifecycle.subscribe((event) => this.follow(event)),
      reaction(
        () => [sync.liveConnected, this.community.link.state],
        () => this.schedule(),
      ),
    ];
    this.follow('foreground');
    return () => {
      releases.forEach((release) => release());
      this.follow('background');
    };
  }

  /** A screen that shows groups calls this, which makes polling quick. Returns the way to stop. */
  watch(): () => void {
    if (this.watchers++ === 0) this.poll();
    return () => void this.watchers--;
  }

  private async hear(message: LiveMessage) {
    if (message.type === 'account') return;
    const group = message.type === 'group' && this.community.find(message.groupId);
    if (!group) return this.community.refresh();
    await group.catchUp();
    await this.community.store();
  }

  private follow(event: LifecycleEvent) {
    if (event === 'foreground' || event === 'background') this.resting = event === 'background';
    if (event === 'offline') this.community.link.setState('offline');
    else this.poll();
  }

  private poll() {
    this.cancelPoll();
    if (!this.resting) void this.community.refresh().finally(() => this.schedule());
  }

  private schedule() {
    this.cancelPoll();
    if (this.resting) return;
    const { sync, ports } = this.workspace;
    const live = sync.liveConnected && this.community.link.state === 'online';
    const pace = live ? 'live' : this.watchers > 0 ? 'watched' : 'unwatched';
    this.cancelPoll = ports.clock.after(pollMs[pace], () => this.poll());
  }
}
