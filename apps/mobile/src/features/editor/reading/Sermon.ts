import type { Clock, DeviceSettings } from '@notebook/client';

/** A timer that was left running for longer than this belonged to an earlier service. */
const longestMs = 4 * 3_600_000;

/** One note's time in the pulpit. It lives in the device's settings, so a reload loses no second. Observable. */
export class Sermon {
  constructor(
    private readonly noteId: string,
    private readonly device: DeviceSettings,
    private readonly clock: Clock,
  ) {}

  get isOpen(): boolean {
    return this.state.isOpen;
  }

  get isRunning(): boolean {
    return this.state.since !== null;
  }

  get elapsedMs(): number {
    const { since, earlierMs } = this.state;
    return earlierMs + (since === null ? 0 : Math.max(0, this.clock.now() - since));
  }

  open(): void {
    if (this.elapsedMs > longestMs) this.reset();
    this.change({ isOpen: true });
  }

  /** The timer goes on, since the preacher may only be looking something up. */
  close(): void {
    this.change({ isOpen: false });
  }

  startOrPause(): void {
    this.change({ earlierMs: this.elapsedMs, since: this.isRunning ? null : this.clock.now() });
  }

  reset(): void {
    this.change({ earlierMs: 0, since: null });
  }

  private get state() {
    const { noteId } = this;
    const kept = this.device.get('pulpit');
    return kept?.noteId === noteId ? kept : { noteId, isOpen: false, since: null, earlierMs: 0 };
  }

  private change(changes: Partial<Sermon['state']>) {
    this.device.set('pulpit', { ...this.state, ...changes });
  }
}
