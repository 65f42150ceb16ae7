import { calendarDateOf, type CalendarDate } from '@notebook/model';
import { createAtom } from 'mobx';
import type { Ports } from '../../ports';

const recheckMs = 60_000;

/** The reader's local date. Whatever observes it hears of midnight and of a change of time zone. */
export class Today {
  private stopWatching = () => {};
  private readonly atom = createAtom(
    'today',
    () => this.watch(),
    () => this.stopWatching(),
  );

  constructor(private readonly ports: Pick<Ports, 'clock' | 'lifecycle'>) {}

  get date(): CalendarDate {
    this.atom.reportObserved();
    return this.read();
  }

  private read() {
    return calendarDateOf(this.ports.clock.now());
  }

  // A timer set for midnight would be late after sleep, and wrong after a flight.
  private watch() {
    let seen = this.read();
    let cancelTimer = () => {};
    const check = () => {
      cancelTimer();
      cancelTimer = this.ports.clock.after(recheckMs, check);
      if (this.read() === seen) return;
      seen = this.read();
      this.atom.reportChanged();
    };
    const unsubscribe = this.ports.lifecycle.subscribe(check);
    check();
    this.stopWatching = () => {
      cancelTimer();
      unsubscribe();
    };
  }
}
