import type { Device } from '../support/Device';
import type { World } from '../support/World';

/** The draft's 300 ms, and time for the slowest store to answer. */
const storedWithinMs = 500;

/** A photo's id counts as a word while its address is whole. */
const wordPattern = /w\d+w|(?<=\]\(photos\/)[\w-]+(?=\.jpg#4x3\))/g;

interface Debt {
  device: Device;
  at: number;
}

/**
 * What the users are owed. Every typed word is unique, and is owed until someone who can see it
 * deletes it. Ticks, tags on notes and the like are owed in the same way, under a name.
 */
export class Ledger {
  readonly owed = new Map<string, Debt>();
  private wordCount = 0;

  constructor(private readonly world: World) {}

  word(device: Device) {
    return this.owe(device, `w${++this.wordCount}w`);
  }

  owe(device: Device, name: string) {
    if (!this.owed.has(name)) this.owed.set(name, { device, at: this.world.clock.now() });
    return name;
  }

  forgive(name: string) {
    this.owed.delete(name);
  }

  deletedInSight(content: unknown) {
    for (const word of wordsIn(content)) this.forgive(word);
  }

  /** A kill takes what is too new to be stored, and whatever a full store turned down. */
  killed(device: Device, failingSince: number) {
    const safeBefore = Math.min(this.world.clock.now(), failingSince) - storedWithinMs;
    const stored = new Set(wordsIn(device.storedUnder(/^replica\/records\/(?!noteVersions)/)));
    for (const [name, debt] of this.owed) {
      if (debt.device === device && debt.at >= safeBefore && !stored.has(name)) this.forgive(name);
    }
  }
}

export function wordsIn(content: unknown): string[] {
  return JSON.stringify(content).match(wordPattern) ?? [];
}
