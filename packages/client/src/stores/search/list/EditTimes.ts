import { timestampOf, type Note, type Timestamp } from '@notebook/model';
import type { Clock } from '../../../ports';
import { KeyedAtoms } from '../../../replica';
import type { DeviceSettings } from '../../preferences';

/** Clocks that are right still differ by about this much. */
const slackMs = 60_000;

/** When each note counts as last edited, for its place in the list. No note is changed. */
export class EditTimes {
  private held: { id: string; at: Timestamp } | undefined;
  /** A later stamp is a fast clock's. A launch compares many, which is quicker than parsing them. */
  private horizon = { asOf: NaN, stamp: '' };
  private readonly atoms = new KeyedAtoms();

  constructor(
    private readonly clock: Clock,
    private readonly device: DeviceSettings,
  ) {}

  of({ id, updatedAt }: Note): Timestamp {
    this.atoms.reportObserved(id);
    if (this.held?.id === id) return this.held.at;
    const now = this.clock.now();
    if (now !== this.horizon.asOf) this.horizon = { asOf: now, stamp: timestampOf(now + slackMs) };
    return updatedAt > this.horizon.stamp ? this.firstSeen(updatedAt) : updatedAt;
  }

  /** Its time stands still, until another note is held or none. */
  hold(note: Note | undefined): void {
    const before = this.held;
    this.held = note && { id: note.id, at: this.of(note) };
    if (before) this.atoms.reportChanged(before.id);
  }

  /** A fast clock's edit counts from when this device first saw it, so later edits pass it. */
  private firstSeen(stamp: Timestamp): Timestamp {
    const now = this.clock.now();
    const sightings = this.device.get('stampsAhead');
    const known = sightings.find(({ upTo }) => stamp <= upTo);
    if (known) return known.seenAt;
    const ahead = sightings.filter(({ upTo }) => Date.parse(upTo) > now);
    const last = ahead.at(-1);
    const isSameSighting = last && Math.abs(now - Date.parse(last.seenAt)) < slackMs;
    const seenAt = isSameSighting ? ahead.pop()!.seenAt : timestampOf(now);
    this.device.set('stampsAhead', [...ahead, { upTo: stamp, seenAt }]);
    return seenAt;
  }
}
