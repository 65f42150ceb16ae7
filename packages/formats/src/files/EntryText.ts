import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Unreadable } from '../Skip';
import type { Entry } from './ImportFile';

// Valid UTF-8, but nobody's writing: it is UTF-16 without its mark, or no text at all.
const runOfNuls = /\0[^]?\0/;

/** An entry as text, of which only the `head` is read until a reader asks for more. */
export class EntryText {
  private constructor(
    readonly entry: Entry,
    readonly head: string,
    private readonly rest: AsyncGenerator<string>,
  ) {}

  static async open(
    entry: Entry,
    onBytes: (count: number) => Promise<void>,
    encoding = 'utf-8',
  ): Promise<EntryText> {
    const pieces = decode(entry, onBytes, encoding);
    const head = (await pieces.next()).value ?? '';
    if (runOfNuls.test(head)) throw new Unreadable('not-utf8');
    return new EntryText(entry, head, pieces);
  }

  async *pieces(mostBytes: number): AsyncGenerator<string> {
    if (this.entry.size > mostBytes) throw new Unreadable('too-large');
    yield this.head;
    yield* this.rest;
  }

  async whole(mostBytes: number): Promise<string> {
    let text = '';
    for await (const piece of this.pieces(mostBytes)) text += piece;
    return text;
  }
}

export function unixLines(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

async function* decode(entry: Entry, onBytes: (count: number) => Promise<void>, encoding: string) {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let read = 0;
  for await (const chunk of entry.chunks()) {
    await onBytes(chunk.length);
    read += chunk.length;
    let text: string;
    try {
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? encoding, { fatal: true });
      text = decoder.decode(chunk, { stream: read < entry.size });
    } catch {
      throw new Unreadable('not-utf8');
    }
    yield text;
  }
}
