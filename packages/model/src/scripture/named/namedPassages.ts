import { foldText, languages, type Language } from '../../text';
import type { CanonSize } from '../canon';
import { parseReferenceKey, type Reference } from '../reference';
import table from './namedPassages.json';

/** A story or a saying that is known by a name. Many names are ordinary words, so prose is never read for them. */
export interface NamedPassage {
  name: string;
  /** More than one where the Bible tells it more than once. */
  references: Reference[];
}

/** The first name in each language is the one shown, unless Catholic readers know another. */
type Row = Record<Language | 'refs', string[]> & { catholic?: Partial<Record<Language, string>> };

interface Name {
  row: Row;
  language: Language;
  words: string[];
}

const smallWords = new Set(
  'the a an of and parable o os as do da dos das de e parabola el la los las del y'.split(' '),
);
const longestName = 8;
const shortestStart = 3;

let namesByWords: Map<string, Name[]> | undefined;

/**
 * The longest name among typed words, with the words that spell it. A name of one word counts only
 * in the reader's language and as all that was typed: "red" is Spanish for the net.
 */
export function findPassageName(
  typed: readonly string[],
  language: Language,
): { words: string[]; references: Reference[] } | null {
  const telling = typed.filter((word) => wordsOf(word).length > 0);
  for (let length = Math.min(telling.length, longestName); length > 0; length--) {
    for (let start = 0; start + length <= telling.length; start++) {
      const run = telling.slice(start, start + length);
      const names = (allNames().get(run.flatMap(wordsOf).join(' ')) ?? []).filter(
        (name) => name.words.length > 1 || (name.language === language && telling.length === 1),
      );
      if (names.length === 0) continue;
      return {
        words: typed.filter((word) => run.includes(word) || !telling.includes(word)),
        references: [...new Set(names.map(({ row }) => row))].flatMap(referencesOf),
      };
    }
  }
  return null;
}

/** Those with a name whose words start as the typed ones do: the reader's language and the shortest names first. */
export function suggestPassages(
  typed: string,
  language: Language,
  canonSize: CanonSize,
): NamedPassage[] {
  const starts = wordsOf(typed);
  if (starts.join('').length < shortestStart) return [];
  const fitting = [...allNames().values()]
    .flat()
    .filter(({ words }) => starts.every((start) => words.some((word) => word.startsWith(start))))
    .sort((a, b) => a.words.length - b.words.length);
  const own = fitting.filter((name) => name.language === language);
  return [...new Set((own.length > 0 ? own : fitting).map(({ row }) => row))].map((row) => ({
    name: (canonSize === 73 && row.catholic?.[language]) || row[language][0]!,
    references: referencesOf(row),
  }));
}

function allNames(): Map<string, Name[]> {
  if (namesByWords) return namesByWords;
  namesByWords = new Map();
  for (const row of table as Row[]) {
    for (const language of languages) {
      for (const words of row[language].map(wordsOf)) {
        const key = words.join(' ');
        namesByWords.set(key, [...(namesByWords.get(key) ?? []), { row, language, words }]);
      }
    }
  }
  return namesByWords;
}

function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/['’]/g, '')
    .split(/[\s,.;:!?¡¿-]+/)
    .filter((word) => word !== '' && !smallWords.has(word));
}

function referencesOf({ refs }: Row): Reference[] {
  return refs.map((key) => parseReferenceKey(key)!);
}
