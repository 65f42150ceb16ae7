/*
 * A link to a note is an ordinary Markdown link, `[words](notes/ID.md)`. Release 0.1.0 shows its
 * words, and its scanner takes whatever stands before ".md" for a file name.
 */

const closing = /\]\(notes\/([\w.:-]{1,100})\.md\)/g;
const wholeClosing = new RegExp(`^${closing.source}$`);
const telltale = '](notes/';

export function noteLinkMarks(noteId: string): { open: string; close: string } {
  return { open: '[', close: `${telltale}${noteId}.md)` };
}

/** The note that a link's closing marks lead to, if they lead to one. */
export function noteIdIn(close: string): string | undefined {
  return wholeClosing.exec(close)?.[1];
}

/** Each once. */
export function linkedNoteIds(text: string): string[] {
  if (!text.includes(telltale)) return [];
  return [...new Set([...text.matchAll(closing)].map((found) => found[1]!))];
}

/** Leads each link to another note, or with undefined leaves only its words. */
export function redirectNoteLinks(
  text: string,
  to: (noteId: string) => string | undefined,
): string {
  if (!text.includes(telltale)) return text;
  let [written, next] = ['', 0];
  for (const { 0: close, 1: id, index } of text.matchAll(closing)) {
    const before = text.slice(next, index);
    const newId = to(id!);
    written += newId ? before + noteLinkMarks(newId).close : withoutOpening(before);
    next = index + close.length;
  }
  return written + text.slice(next);
}

/** For whatever leaves its owner's hands. An id goes even from code, or from a link that is broken. */
export function withoutNoteLinks(text: string): string {
  return redirectNoteLinks(text, () => undefined);
}

/** For searching: no id is left to be found, each link still reads as one, and nothing has moved. */
export function withNoteIdsBlanked(text: string): string {
  return text.replace(closing, (close) => `](${'/'.repeat(close.length - 3)})`);
}

/** Takes out the bracket that is still open at the end of the text's last line. */
function withoutOpening(text: string): string {
  for (let at = text.length - 1, depth = 0; at >= 0 && text[at] !== '\n'; at--) {
    if (text[at - 1] === '\\') continue;
    if (text[at] === ']') depth++;
    else if (text[at] === '[' && depth-- === 0) return text.slice(0, at) + text.slice(at + 1);
  }
  return text;
}
