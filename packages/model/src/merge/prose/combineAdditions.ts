import { findReferences, referenceKey } from '../../scripture';
import { languages } from '../../text';
import { isRespelling } from './words';

type Forms = Record<'base' | 'local' | 'remote', string>;

export interface Combined {
  text: string;
  /** The side whose edit went beyond spelling and added words, if one did. */
  rewriter?: 'local' | 'remote';
}

/** A line's last sentence as an edit of the old one, and the whole words added after that. */
interface Ending {
  stem: string;
  added: string;
  isRewrite: boolean;
}

/** It must not go on with the last word, as "7" or ":16" would. */
const wholeWords = /^[,;:.!?…]*(?:\s|$)/;
const opensWithStop = /^[.!?…]/;
const closingStop = /[.!?…]{1,3}$/;

/** For the end of a line that both sides changed. Undefined unless one of them only added words. */
export function combineAdditions(forms: Forms): Combined | undefined {
  const { base, local, remote } = forms;
  const [ours, theirs] = [endingOf(base, local), endingOf(base, remote)];
  if (ours.stem !== theirs.stem && ours.stem !== base && theirs.stem !== base) {
    // The same edit twice, with more words after one. A shorter form of the base is a deletion.
    const longer = !base.startsWith(local) && !base.startsWith(remote) && longerForm(local, remote);
    const text = longer || finishWord(base, local, theirs) || finishWord(base, remote, ours);
    return text && keepsReferences(text, forms) ? { text } : undefined;
  }
  const { stem, isRewrite } = ours.stem === base ? theirs : ours;
  // Ours last, where the writer at this device is still typing.
  const additions = [theirs.added, ours.added].filter(
    (words) => words && !(isRewrite && stem.endsWith(words)),
  );
  if (opensWithStop.test(additions[0] ?? '')) additions.reverse();
  const longer = longerForm(theirs.added, ours.added);
  const orders =
    longer && additions.length === 2 ? [[longer]] : [additions, [...additions].reverse()];
  const text = orders
    .map((order) => order.reduce(append, stem))
    .find((candidate) => keepsReferences(candidate, forms));
  if (text === undefined) return undefined;
  return isRewrite ? { text, rewriter: ours.isRewrite ? 'local' : 'remote' } : { text };
}

/** Words put in before the closing full stop count as added, unless the other side rewrote. */
export function combineBeforeStop({ base, local, remote }: Forms): string | undefined {
  const stop = closingStop.exec(base)?.[0];
  if (!stop || !local.endsWith(stop) || !remote.endsWith(stop)) return undefined;
  const open = (text: string) => text.slice(0, -stop.length);
  const combined = combineAdditions({ base: open(base), local: open(local), remote: open(remote) });
  return combined && !combined.rewriter ? combined.text + stop : undefined;
}

/** The one that is the other, or the other with whole words after it. */
export function longerForm(a: string, b: string): string | undefined {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return isExtension(shorter, longer) ? longer : undefined;
}

function isExtension(text: string, longer: string): boolean {
  return longer.startsWith(text) && wholeWords.test(longer.slice(text.length));
}

/** A pause in typing can upload half a word. Its rest joins a mere respelling, and nothing more. */
function finishWord(base: string, form: string, other: Ending): string | undefined {
  const half = base.slice(base.lastIndexOf(' ') + 1);
  const rest = form.startsWith(base) ? form.slice(base.length) : '';
  const isFinished = /^\p{L}+$/u.test(half) && /^\p{L}/u.test(rest);
  if (!isFinished || other.isRewrite || !other.stem.endsWith(` ${half}`)) return undefined;
  return append(other.stem + rest, other.added);
}

function endingOf(base: string, form: string): Ending {
  const stemLength = isExtension(base, form) ? base.length : respelledLength(base, form);
  const stem = form.slice(0, stemLength);
  return { stem, added: form.slice(stem.length), isRewrite: stemLength === undefined };
}

/** How much of `form` is `base` but for spelling. Undefined if it does not start that way. */
function respelledLength(base: string, form: string): number | undefined {
  if (base.replace(/\s/g, '') === form.replace(/\s/g, '')) return form.length;
  const nextWord = /\S+/g;
  for (const word of base.match(/\S+/g) ?? []) {
    const written = nextWord.exec(form)?.[0];
    if (written === undefined || !isRespelling(word, written)) return undefined;
  }
  return nextWord.lastIndex;
}

function append(text: string, words: string): string {
  return text + (/[,;:.!?…]$/.test(text) ? words.replace(/^[,;:.!?…]+/, '') : words);
}

/** "Read 1" with "John 4" and "Peter 2" after it would cite a passage that nobody meant. */
function keepsReferences(text: string, forms: Forms): boolean {
  if (!/\d/.test(text)) return true;
  return languages.every((language) => {
    const [merged, base, local, remote] = [text, forms.base, forms.local, forms.remote].map(
      (form) =>
        new Set(findReferences(form, language).map(({ reference }) => referenceKey(reference))),
    ) as [Set<string>, Set<string>, Set<string>, Set<string>];
    return (
      [...merged].every((key) => local.has(key) || remote.has(key)) &&
      [...local, ...remote].every((key) => base.has(key) || merged.has(key))
    );
  });
}
