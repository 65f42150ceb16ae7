const attribute = /([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
const entity = /&(?:(lt|gt|amp|quot|apos)|#(\d{1,9}|x[\da-fA-F]{1,8}));/g;
const namedEntities = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };

/** Names are without their prefixes, which each program is free to choose. */
export class XmlElement {
  private known: Record<string, string | undefined> | undefined = undefined;

  constructor(
    readonly name = '',
    private readonly writtenAttributes = '',
    readonly children: (XmlElement | string)[] = [],
  ) {}

  /** Read when first asked for, since most are revision ids that never are. */
  get attributes(): Record<string, string | undefined> {
    if (this.known) return this.known;
    const known: Record<string, string> = {};
    for (let found; (found = attribute.exec(this.writtenAttributes));) {
      const name = found[1]!;
      known[name.slice(name.indexOf(':') + 1)] = decodeEntities(found[2] ?? found[3]!);
    }
    return (this.known = known);
  }
}

/** XML's own. One that a file declares is not expanded. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(entity, (_, name?: keyof typeof namedEntities, number?: string) => {
    if (name) return namedEntities[name];
    const code = Number(`0${number}`);
    return code > 0 && code <= 0x10ffff ? String.fromCodePoint(code) : '\ufffd';
  });
}
