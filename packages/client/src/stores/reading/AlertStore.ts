import { chaptersLabel } from '@notebook/model';
import { compareStructural, makeObservable, observable, reaction, runInAction } from 'mobx';
import type { AlertPermission, DailyReminder, Reminders } from '../../ports';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ReadingStore } from './ReadingStore';

const defaultAlertTime = '07:00';

// A notification has room for only a few lines.
const plansNamed = 3;

/** Keeps the device's one daily notification in step with the plans and the preference. */
export class AlertStore {
  /** Null until the system has answered. */
  permission: AlertPermission | null = null;
  /** The system refused to schedule the reminder. It is tried again on each return to the app. */
  failed = false;
  private queue = Promise.resolve();

  constructor(
    private readonly workspace: Pick<WorkspaceCore, 'ports' | 'preferences' | 'onClose'>,
    private readonly reading: ReadingStore,
  ) {
    makeObservable(this, { permission: observable, failed: observable });
    if (workspace.ports.reminders) this.follow(workspace.ports.reminders);
  }

  /** False in a browser. */
  get available(): boolean {
    return this.workspace.ports.reminders !== null;
  }

  /** Null while the alert is off. */
  get time(): string | null {
    return this.workspace.preferences.values.alertTime;
  }

  setTime(alertTime: string): void {
    this.workspace.preferences.update({ alertTime });
  }

  async turnOn(): Promise<void> {
    this.setTime(this.time ?? this.workspace.preferences.values.lastAlertTime ?? defaultAlertTime);
    await this.askPermission();
  }

  turnOff(): void {
    if (this.time) this.workspace.preferences.update({ alertTime: null, lastAlertTime: this.time });
  }

  async askPermission(): Promise<void> {
    const { reminders } = this.workspace.ports;
    if (reminders) this.setPermission(await reminders.requestPermission());
  }

  async openSettings(): Promise<void> {
    await this.workspace.ports.reminders?.openSettings();
  }

  /** Returns the way to stop listening. */
  onTap(listener: () => void): () => void {
    return this.workspace.ports.reminders?.onTap(listener) ?? (() => {});
  }

  /** Undefined while the permission is unknown: what an earlier launch scheduled then stays. */
  private get reminder(): DailyReminder | null | undefined {
    if (this.permission === null) return undefined;
    const { time } = this;
    if (this.permission !== 'granted' || time === null) return null;
    const { language, psalms } = this.workspace.preferences;
    const { active, today } = this.reading;
    if (active.length === 0) return null;
    const restDays = (active[0]!.plan.restDays ?? []).filter((day) =>
      active.every(({ plan }) => plan.restDays?.includes(day)),
    );
    const silentOn = active.some(({ isDueToday }) => isDueToday) ? null : today.date;
    const readings = active.slice(0, plansNamed).map(({ plan, standing }) => ({
      plan: plan.title[language],
      passage: chaptersLabel(standing.next?.chapters ?? [], language, psalms),
    }));
    return { time, language, readings, restDays, silentOn };
  }

  private follow(reminders: Reminders) {
    const apply = (reminder: DailyReminder | null | undefined) => {
      if (reminder === undefined) return;
      this.enqueue(() => (reminder ? reminders.schedule(reminder) : reminders.cancel()));
    };
    // The permission can be changed in Settings while the app is in the background.
    const readPermission = () =>
      this.enqueue(async () => this.setPermission(await reminders.permission()));

    const stopReacting = reaction(() => this.reminder, apply, { equals: compareStructural });
    const unsubscribe = this.workspace.ports.lifecycle.subscribe((event) => {
      if (event !== 'foreground') return;
      const retry = this.failed;
      readPermission();
      if (retry) apply(this.reminder);
    });
    readPermission();
    this.workspace.onClose(() => {
      stopReacting();
      unsubscribe();
      apply(null);
      return this.queue;
    });
  }

  private setPermission(permission: AlertPermission) {
    // Android lets an app ask twice, but a first refusal is a refusal all the same.
    if (permission === 'unasked' && this.permission === 'denied') return;
    runInAction(() => (this.permission = permission));
  }

  // One at a time, so that a slow schedule cannot land after the cancel that follows it.
  private enqueue(call: () => Promise<void>) {
    const settle = (failed: boolean) => () => void runInAction(() => (this.failed = failed));
    this.queue = this.queue.then(call).then(settle(false), settle(true));
  }
}
