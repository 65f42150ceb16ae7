import type { NoteDraft } from '@notebook/client';
import { changesBetween, mapPosition } from '@notebook/model';
import type { Dice } from '../fuzzer/Dice';
import type { World } from '../support/World';

/** Someone typing letter by letter, whose caret keeps its place when the other's words arrive. */
export class Writer {
  private caret = 0;
  private seen = '';
  private busy = Promise.resolve();

  constructor(
    readonly draft: NoteDraft,
    private readonly world: World,
    private readonly dice: Dice,
  ) {}

  /** Starts when what was asked before is typed. `\b` is the delete key. */
  type(place: (body: string) => number, keys: string): Promise<void> {
    return (this.busy = this.busy.then(async () => {
      this.seen = this.draft.body;
      this.caret = place(this.seen);
      for (const key of keys) {
        this.press(key);
        // Now and then the writer looks up, long enough for half a word to be uploaded.
        const pause = this.dice.chance(0.02) ? 1500 : 80 + this.dice.below(200);
        await new Promise<void>((resolve) => this.world.clock.after(pause, resolve));
      }
    }));
  }

  private press(key: string) {
    const { body } = this.draft;
    this.caret = mapPosition(this.caret, changesBetween(this.seen, body));
    const before = key === '\b' ? body.slice(0, this.caret - 1) : body.slice(0, this.caret) + key;
    this.seen = before + body.slice(this.caret);
    this.caret = before.length;
    this.draft.setBody(this.seen);
  }
}
