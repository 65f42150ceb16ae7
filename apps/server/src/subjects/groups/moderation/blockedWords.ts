import { foldText, plainText } from '@notebook/model';
import type { Settings } from '../../../foundations/settings';
import { refusal } from '../refusal';

type WordSettings = Pick<Settings, 'BLOCKED_WORDS'>;

interface Entry {
  written: string;
  words: string[];
}

const entriesBySettings = new WeakMap<WordSettings, Map<string, Entry[]>>();

/** For whatever a group will see. The refusal names the word, so that its author can reword. */
export function requireAllowedWords(settings: WordSettings, ...texts: string[]): void {
  const word = blockedWordIn(settings, ...texts);
  if (word !== null) throw refusal('blocked-word', { word });
}

/** The first entry of the operator's list that stands in a text as whole words. */
export function blockedWordIn(settings: WordSettings, ...texts: string[]): string | null {
  if (!settings.BLOCKED_WORDS) return null;
  const entries = entriesByFirstWord(settings);
  for (const text of texts) {
    const words = wordsIn(plainText(text));
    for (const [at, word] of words.entries()) {
      const found = entries
        .get(word)
        ?.find((entry) => entry.words.every((next, offset) => next === words[at + offset]));
      if (found) return found.written;
    }
  }
  return null;
}

function entriesByFirstWord(settings: WordSettings): Map<string, Entry[]> {
  const known = entriesBySettings.get(settings);
  if (known) return known;
  const entries = new Map<string, Entry[]>();
  for (const written of settings.BLOCKED_WORDS!.split(/[,;\r\n]/)) {
    const words = wordsIn(written);
    const [first] = words;
    if (first)
      entries.set(first, [...(entries.get(first) ?? []), { written: written.trim(), words }]);
  }
  entriesBySettings.set(settings, entries);
  return entries;
}

function wordsIn(text: string): string[] {
  const visible = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return foldText(visible).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
