import { decodeAddress } from '../../../files/decodeAddress';
import type { HtmlReader } from '../../../html/HtmlReader';
import type { Attributes } from '../../../html/styleOf';

/** Those that can say how text looks, of a rule that may be very long. */
const wantedProperty = /^\s*(?:font-weight|font-style|text-decoration|background-color)\s*:/;

/** Hands a whole page to an `HtmlReader`, which knows only what the clipboard holds: no head, and no classes. */
export class WebPage {
  title = '';
  created = '';
  private readonly classStyles = new Map<string, string>();
  private element = '';
  private styleSheet = '';
  private inBody = false;
  private listLevel: string | undefined;

  constructor(private readonly reader: HtmlReader) {}

  onopentag(name: string, attributes: Attributes): void {
    this.element = name;
    this.inBody ||= name === 'body';
    const about = attributes.name ?? attributes.property ?? '';
    if (name === 'meta' && /(?:^|[.:])(?:created|date|published_time)$/i.test(about)) {
      this.created ||= attributes.content ?? '';
    }
    const classes = attributes.class?.split(/\s+/, 20) ?? [];
    const styles = [...classes.map((each) => this.classStyles.get(each)), attributes.style];
    const style = styles.filter(Boolean).join(';');
    const href = attributes.href && withoutRedirect(attributes.href);
    if (name === 'ul' || name === 'ol') this.listLevel = googleListLevel(attributes);
    const level = attributes['data-aria-level'] ?? this.listLevel;
    this.reader.onopentag(nameOf(name, classes), {
      ...attributes,
      style,
      href,
      'data-aria-level': level,
    });
  }

  ontext(text: string): void {
    if (this.element === 'style') this.styleSheet += text;
    if (this.element === 'title' && !this.inBody) this.title += text;
    this.reader.ontext(text);
  }

  onclosetag(name: string): void {
    if (name === 'style') this.takeStyleSheet();
    this.element = '';
    this.reader.onclosetag(name);
  }

  /** Word keeps a page's properties in a comment. */
  oncomment(text: string): void {
    this.created ||= /<o:Created>([^<]{1,40})</.exec(text)?.[1] ?? '';
  }

  /** Google Docs has all its emphasis in rules such as `.c3{font-weight:700}`. */
  private takeStyleSheet() {
    for (const rule of this.styleSheet.split('}')) {
      const [selector = '', declarations = ''] = rule.split('{');
      const name = /^\w*\.([\w-]+)$/.exec(selector.trim())?.[1];
      const wanted = declarations.split(';').filter((each) => wantedProperty.test(each));
      if (name) this.classStyles.set(name, wanted.join(';').slice(0, 200));
    }
    this.styleSheet = '';
  }
}

function nameOf(name: string, classes: string[]): string {
  // A site's menu, and Word's tracked deletions, are hidden as a template is.
  if (name === 'nav' || classes.includes('msoDel')) return 'template';
  // LibreOffice runs a footnote's number into its text, which would make "1John" of John.
  if (classes.includes('sdfootnotesym')) return 'sup';
  return name === 'p' && classes.includes('title') ? 'h1' : name;
}

/** Google Docs writes nested lists one after the other, with their depth in a class. */
function googleListLevel(attributes: Attributes): string | undefined {
  const depth = /\blst-kix_\w{1,40}-(\d)\b/.exec(attributes.class ?? '')?.[1];
  return depth && `${Number(depth) + 1}`;
}

function withoutRedirect(href: string): string {
  const address = /^https:\/\/www\.google\.com\/url\?q=([^&]+)/.exec(href)?.[1];
  return address ? decodeAddress(address) : href;
}
