import { runInAction } from 'mobx';
import { yieldToScreen, type Clock } from '../ports';

// Storing the slice and redrawing for it come on top of this time, which the count keeps in check.
const sliceMs = 10;
const mostPerSlice = 200;

/** Visits every item, letting the screen paint in between. The first slice runs at once. */
export async function inSlices<T>(
  items: readonly T[],
  clock: Clock,
  visit: (item: T) => void,
): Promise<void> {
  for (let next = 0; next < items.length;) {
    if (next > 0) await yieldToScreen(clock);
    const end = Math.min(next + mostPerSlice, items.length);
    const deadline = clock.now() + sliceMs;
    runInAction(() => {
      do visit(items[next++]!);
      while (next < end && clock.now() < deadline);
    });
  }
}
