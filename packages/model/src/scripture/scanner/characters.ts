import { foldText } from '../../text';

// Character classes for building patterns. None holds a line break, so no reference spans one.

/** Latin letters and combining accents, without ª, º, × and ÷. */
export const letters = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u017f\\u0300-\\u036f';
/** With the odd and invisible spaces that pasted text brings. */
export const spaces = ' \\t\\u00a0\\u2000-\\u200f\\u202a-\\u202f\\u205f\\u2060\\u3000\\ufeff';
export const dashes = '\\-\\u2010-\\u2015\\u2212\\ufe63\\uff0d';

export const letter = `[${letters}]`;
export const someSpace = `[${spaces}]{0,4}`;
export const space = `[${spaces}]{1,4}`;
/** Bold and italics may open or close anywhere in a reference, and exports escape its marks. */
export const markup = '[*_\\\\]{0,3}';
export const wordEnd = `(?![${letters}])`;

/** A pattern that is tried at one position only, so its cost never depends on the text's length. */
export function anchored(
  source: string,
  flags = '',
): (text: string, at: number) => RegExpExecArray | null {
  const pattern = new RegExp(source, `y${flags}`);
  return (text, at) => {
    pattern.lastIndex = at;
    return pattern.exec(text);
  };
}

/** Captures the word and the gap that end at a position. */
export const wordBefore = anchored(`(?<=(${letter}{1,20})(\\.?${space}))`);

const accented = /[^ -~]/;

/** As `foldText`, but cheap for the many words that have no accent. */
export function foldWord(word: string): string {
  return accented.test(word) ? foldText(word) : word.toLowerCase();
}
