import { timestampOf } from '@notebook/model';
import type { Ports } from '../../ports';

const crashesKept = 20;
const framesKept = 30;

// A function's name, as V8 and Hermes or as Safari and Firefox write it.
const functionName = /^\s*at (?:async |new )?([\w$.<>]+) \(|^([\w$.<>]+)@/;
const position = /([\w.-]+\.(?:m?js|tsx?|bundle|jsbundle))(?:[?/][^\s:]*)?(:\d+:\d+)\)?$/;

/** Where the app failed. It stays on the device, and outlives sign-out since it names nobody. */
export class CrashLog {
  constructor(private readonly ports: Pick<Ports, 'storage' | 'clock' | 'newId'>) {}

  /** Never rejects: a failure here would be recorded in turn. */
  async record(error: unknown): Promise<void> {
    try {
      const at = timestampOf(this.ports.clock.now());
      const area = await this.area();
      await area.write([[`${at} ${this.ports.newId()}`, `${at} ${describe(error)}`]]);
      const surplus = (await area.scan('')).slice(0, -crashesKept);
      await area.write(surplus.map(([key]) => [key, null]));
    } catch {
      // A device that is full keeps no log.
    }
  }

  /** The newest first. */
  async read(): Promise<string[]> {
    return (await (await this.area()).scan('')).map(([, crash]) => crash).reverse();
  }

  async clear(): Promise<void> {
    await (await this.area()).erase();
  }

  private area() {
    return this.ports.storage.open('crashes');
  }
}

/** Built from an allow-list, and without the message, which can quote the text that was handled. */
function describe(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.flatMap((line) => {
    const [, file, place] = position.exec(line.slice(-300)) ?? [];
    const [, v8Name, safariName] = functionName.exec(line) ?? [];
    return file ? `  ${v8Name ?? safariName ?? '?'} ${file}${place}` : [];
  });
  const name = /^\w{1,60}$/.test(error.name) ? error.name : 'Error';
  return [name, ...frames.slice(0, framesKept)].join('\n');
}
