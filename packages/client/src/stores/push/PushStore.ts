import type { PushWishes } from '@notebook/model';
import { compareStructural, makeObservable, observable, reaction, runInAction } from 'mobx';
import type { Client } from '../../createClient';
import type { AlertPermission, PushChannel, PushService } from '../../ports';

const patienceMs = 30_000;
const retryMs = 60_000;

/** Keeps the device subscribed while the person signed in wants notifications, and no longer. */
export class PushStore {
  /** Null until the system has answered. */
  permission: AlertPermission | null = null;
  /** Whether the server and the push service have what is wanted. A failure is tried again. */
  standing: 'settled' | 'settling' | 'failed' = 'settled';
  private lastSent: string | null = null;
  private queue = Promise.resolve();
  private cancelRetry = () => {};

  /** `channel` is null where the device cannot receive any. */
  constructor(
    private readonly client: Client,
    private readonly channel: PushChannel | null,
  ) {
    makeObservable(this, { permission: observable, standing: observable });
  }

  /** Null until this person has chosen, on this device. */
  get wantsNews(): boolean | null {
    const choice = this.client.device.get('groupNews');
    return choice && choice.userId === this.client.session.user?.id ? choice.isWanted : null;
  }

  /** Null without an account on a server. */
  get service(): PushService | null {
    const { workspace } = this.client.session;
    return workspace?.userId ? this.client.ports.services.push(workspace.token) : null;
  }

  async chooseNews(isWanted: boolean): Promise<void> {
    const { device, session } = this.client;
    if (!session.user) return;
    device.set('groupNews', { userId: session.user.id, isWanted });
    if (isWanted) await this.askPermission();
    await this.queue;
  }

  async askPermission(): Promise<void> {
    if (this.channel && this.service) this.setPermission(await this.channel.requestPermission());
  }

  /** Returns the way to stop, which leaves the subscription as it is. */
  follow(): () => void {
    const { session, ports } = this.client;
    const stopReacting = reaction(
      // Signing in again makes a new session, which has no subscription yet.
      () => [session.user?.id, session.account?.standing, session.workspace?.token(), this.wishes],
      () => void this.settle(),
      { equals: compareStructural, fireImmediately: true },
    );
    const stopListening = ports.lifecycle.subscribe((event) => {
      if (event === 'foreground' || event === 'online') void this.settle();
    });
    return () => {
      stopReacting();
      stopListening();
      void this.queue.then(() => this.cancelRetry());
    };
  }

  /** One at a time, so that a slow subscription cannot land after the sign-out that follows it. */
  settle(): Promise<void> {
    const { channel, client } = this;
    if (!channel) return this.queue;
    return (this.queue = this.queue.then(async () => {
      this.cancelRetry();
      try {
        this.setPermission(await channel.permission());
        const { wishes } = this;
        await (wishes ? this.subscribe(channel, wishes) : this.unsubscribe(channel));
        this.setStanding('settled');
      } catch {
        this.setStanding('failed');
        this.cancelRetry = client.ports.clock.after(retryMs, () => void this.settle());
      }
    }));
  }

  private get wishes(): PushWishes | null {
    const { workspace } = this.client.session;
    if (!workspace || !this.service || this.permission !== 'granted') return null;
    const { alerts, preferences } = workspace;
    const news = this.wantsNews === true;
    // A phone rings its own alert.
    const timeZone = !alerts.available && alerts.time ? this.channel?.timeZone() : undefined;
    return news || timeZone ? { news, language: preferences.language, timeZone } : null;
  }

  private async subscribe(channel: PushChannel, wishes: PushWishes) {
    const service = this.service!;
    const sent = JSON.stringify([this.client.session.workspace?.token(), wishes]);
    if (sent === this.lastSent) return;
    this.lastSent = null;
    this.setStanding('settling');
    this.client.device.set('mayBeSubscribed', true);
    const address = await this.promptly(channel.subscribe(service.publicKey));
    await service.subscribe({ ...address, ...wishes });
    this.lastSent = sent;
  }

  /** Either end is enough to stop the messages, so neither waits for the other. */
  private async unsubscribe(channel: PushChannel) {
    const { device } = this.client;
    this.lastSent = null;
    if (device.get('groupNews') && this.wantsNews === null) device.set('groupNews', null);
    if (!device.get('mayBeSubscribed')) return;
    const ends = [this.promptly(channel.unsubscribe()), this.service?.unsubscribe()];
    await Promise.allSettled(ends);
    await Promise.all(ends);
    device.set('mayBeSubscribed', false);
  }

  /** A device that cannot reach its push service may never answer. */
  private promptly<T>(answer: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      answer.then(resolve, reject).finally(this.client.ports.clock.after(patienceMs, reject));
    });
  }

  private setPermission(permission: AlertPermission) {
    runInAction(() => (this.permission = permission));
  }

  private setStanding(standing: PushStore['standing']) {
    runInAction(() => (this.standing = standing));
  }
}
