export interface Tap {
  x: number;
  y: number;
  /** When the finger came down, by the event's own clock, so that a slow redraw changes nothing. */
  at: number;
  /** The system has counted it as a first click, by the user's own double-click speed. */
  isFirst?: boolean;
}

const doubleTapMs = 400;
// Under half a touch target, so that a quick tap on the next control counts.
const doubleTapReach = 20;

/** Tells the second half of a double tap from a new tap, whatever control it lands on. */
export class TapJudge {
  private current: Tap | null = null;
  private lastActed: (Tap & { series?: string }) | null = null;

  /** Null for a key: presses without a finger or a mouse always count. */
  notice(tap: Tap | null): void {
    this.current = tap;
  }

  /** Whether the press that the latest tap made should act. */
  admit(series?: string): boolean {
    const { current: tap, lastActed: last } = this;
    this.current = null;
    if (!tap) return true;
    const continuesSeries = series !== undefined && series === last?.series;
    if (last && isDouble(last, tap) && !continuesSeries) return false;
    this.lastActed = { ...tap, series };
    return true;
  }
}

function isDouble(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return !second.isFirst && second.at - first.at < doubleTapMs && distance < doubleTapReach;
}
