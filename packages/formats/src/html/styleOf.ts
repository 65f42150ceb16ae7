import type { SpanStyle } from '@notebook/model';

export type Attributes = Record<string, string | undefined>;

/** How an element's text looks. Its CSS wins over its name: Google Docs wraps everything in `<b>`. */
export function styleOf(name: string, attributes: Attributes, outer: SpanStyle): SpanStyle {
  const { style: css = '', href = '' } = attributes;
  const weight = valueOf(css, 'font-weight');
  const slant = valueOf(css, 'font-style');
  const style = { ...outer };
  if (weight) style.bold = /^(?:bold|[6-9]00)/.test(weight);
  else if (/^(?:b|strong)$/.test(name)) style.bold = true;
  if (slant) style.italic = /^(?:italic|oblique)/.test(slant);
  else if (/^(?:i|em)$/.test(name)) style.italic = true;
  if (/^(?:s|strike|del)$/.test(name) || css.includes('line-through')) style.struck ??= true;
  if (name === 'mark' || (name === 'span' && isMarked(css))) style.highlight = true;
  // An evernote:/// link leads nowhere outside Evernote, so only its text stays.
  if (name === 'a' && /^(?:https?|mailto):/i.test(href)) style.href = href;
  return style;
}

export function isRaised(name: string, css: string): boolean {
  return name === 'sup' || /vertical-align:\s*super/.test(css);
}

const pixelsIn: Record<string, number> = { px: 1, pt: 4 / 3, em: 16, cm: 37.8, in: 96 };

/** How many tab stops a paragraph is set in. One is 30 or 40 pixels in Evernote, and 48 in Word. */
export function indentOf(css: string): number {
  const [, size, unit] = /(?:padding|margin)-left:\s*([\d.]{1,9})(px|pt|em|cm|in)/.exec(css) ?? [];
  if (!unit) return 0;
  const pixels = Number(size) * pixelsIn[unit]!;
  return pixels >= 30 ? Math.round(pixels / (unit === 'px' ? 40 : 48)) : 0;
}

/** From the start of the property's name: Word's real bold carries `mso-bidi-font-weight:normal`. */
function valueOf(css: string, property: string): string | undefined {
  const declarations = css.split(';').map((declaration) => declaration.split(':'));
  const found = declarations.filter(([name]) => name!.trim() === property).at(-1);
  return found?.[1]?.trim().toLowerCase();
}

function isMarked(css: string): boolean {
  if (valueOf(css, 'mso-highlight') ?? valueOf(css, '--en-highlight')) return true;
  return isHighlighterColor(valueOf(css, 'background-color') ?? valueOf(css, 'background') ?? '');
}

/** A browser copies the page's own ground with the text. A highlighter's colour is bright and vivid. */
export function isHighlighterColor(color: string): boolean {
  const hex = /^#(\w\w)(\w\w)(\w\w)$/.exec(color)?.map((part) => parseInt(part, 16));
  const channels = (hex ?? /^rgb\((\d+), ?(\d+), ?(\d+)\)/.exec(color)?.map(Number))?.slice(1);
  if (!channels) return color === 'yellow';
  return Math.max(...channels) > 200 && Math.max(...channels) - Math.min(...channels) > 45;
}
