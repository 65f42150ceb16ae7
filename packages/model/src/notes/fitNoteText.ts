import { noteLimits } from './note';

export interface FittedText {
  title: string;
  /** The note's own body, then one for each further note that the text needs. */
  bodies: [string, ...string[]];
}

export function fitsNote(title: string, body: string): boolean {
  return title.length <= noteLimits.title && body.length <= noteLimits.body;
}

/** Cuts nothing off: an overlong title continues in the body, an overlong body in another note. */
export function fitNoteText(title: string, body: string): FittedText {
  const titleEnd = breakPoint(title, noteLimits.title);
  const text = [title.slice(titleEnd), body].filter((part) => part !== '').join('\n');
  let end = breakPoint(text, noteLimits.body);
  const bodies: FittedText['bodies'] = [text.slice(0, end)];
  while (end < text.length) {
    const start = end;
    end += breakPoint(text.slice(start, start + noteLimits.body + 1), noteLimits.body);
    bodies.push(text.slice(start, end));
  }
  return { title: title.slice(0, titleEnd), bodies };
}

/** The title of a note's second or later part, as in "Romans (2)". */
export function titleOfPart(title: string, part: number): string {
  const suffix = `(${part})`;
  return `${title.slice(0, breakPoint(title, noteLimits.title - suffix.length - 1))} ${suffix}`.trim();
}

/** After a line if one ends late enough, else after a word, and never inside an emoji. */
function breakPoint(text: string, limit: number): number {
  if (text.length <= limit) return text.length;
  for (const separator of ['\n', ' ']) {
    const end = text.lastIndexOf(separator, limit - 1) + 1;
    if (end > limit / 2) return end;
  }
  return text.codePointAt(limit - 1)! > 0xffff ? limit - 1 : limit;
}
