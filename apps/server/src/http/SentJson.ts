import { documentLimits } from '@notebook/model';

interface Span {
  start: number;
  end: number;
}

const byteOf = (character: string) => character.charCodeAt(0);
const [quote, backslash] = [byteOf('"'), byteOf('\\')];
// A batch holds its documents three levels down.
const deepest = documentLimits.nesting + 3;
const longestShortString = 100;

/**
 * A parsed request body beside the bytes that it came as. Cutting a document out of those is
 * several times as fast as writing it as JSON again and encoding that.
 */
export class SentJson {
  private readonly spans = new Map<unknown, Span>();
  private isCanonical: boolean | undefined;
  private at = 0;

  constructor(
    private readonly bytes: Buffer,
    private readonly body: unknown,
  ) {}

  /**
   * What `JSON.stringify` gives for an object in the body, leaving out the list under `omitted`.
   * Undefined unless the sender spelled the whole body exactly as `JSON.stringify` does, so
   * nothing that parsing dropped, such as the first of two equal keys, can come back.
   */
  bytesOf(part: object, omitted?: string): Buffer | undefined {
    const { bytes, spans } = this;
    this.isCanonical ??=
      !bytes.includes('\\u') && !bytes.includes('\\/') && this.passValue(this.body, deepest);
    const whole = this.isCanonical ? spans.get(part) : undefined;
    if (!whole) return undefined;
    if (omitted === undefined) return bytes.subarray(whole.start, whole.end);
    const list = spans.get(part[omitted as never]);
    if (!list) return undefined;
    const cut = list.start - `,"${omitted}":`.length;
    // The first member has no comma before it.
    if (cut === whole.start) return undefined;
    return Buffer.concat([bytes.subarray(whole.start, cut), bytes.subarray(list.end, whole.end)]);
  }

  /** Each of these moves past its part of the bytes, and is false if something else is there. */
  private passValue(value: unknown, levelsLeft: number): boolean {
    if (typeof value === 'string') return this.passString(value);
    if (typeof value !== 'object' || value === null) return this.pass(String(value));
    if (levelsLeft === 0) return false;
    const start = this.at;
    const passed = Array.isArray(value)
      ? this.passItems(value, levelsLeft - 1)
      : this.passMembers(value, levelsLeft - 1);
    this.spans.set(value, { start, end: this.at });
    return passed;
  }

  private passItems(items: unknown[], levelsLeft: number): boolean {
    return (
      this.pass('[') &&
      items.every((item, at) => (at === 0 || this.pass(',')) && this.passValue(item, levelsLeft)) &&
      this.pass(']')
    );
  }

  private passMembers(members: object, levelsLeft: number): boolean {
    let opening = '{';
    for (const key in members) {
      // Objects put numeric keys first, whatever order they were sent in.
      if (opening === '{' && key[0]! <= '9') return false;
      if (!(this.pass(opening) && this.passString(key) && this.pass(':'))) return false;
      if (!this.passValue(members[key as never], levelsLeft)) return false;
      opening = ',';
    }
    return this.pass(opening === '{' ? '{}' : '}');
  }

  private passString({ length }: string): boolean {
    if (!this.pass('"')) return false;
    const { bytes } = this;
    let { at } = this;
    if (length > longestShortString) {
      // Leaps to the next quote, or to the escapes before it.
      at = bytes.indexOf(quote, at);
      while (bytes[at - 1] === backslash) at--;
    }
    while (bytes[at] !== quote) at += bytes[at] === backslash ? 2 : 1;
    this.at = at + 1;
    return true;
  }

  private pass(text: string): boolean {
    for (let at = 0; at < text.length; at++) {
      if (this.bytes[this.at++] !== text.charCodeAt(at)) return false;
    }
    return true;
  }
}
