import type { Language } from '../../text';
import { books } from '../canon';
import { parseReferenceKey, type Reference } from '../reference';

export interface FoundReference {
  start: number;
  end: number;
  reference: Reference;
}

export function findReferences(text: string, language: Language): FoundReference[] {
  return [...text.matchAll(/((?:[123] )?[A-ZÀ-Ú][a-zà-ú]{1,20}) (\d+(?::\d+)?(?:-\d+)?)/g)].flatMap(
    (match) => {
      const book = books.find(({ names }) => names[language].startsWith(match[1]!));
      const reference = parseReferenceKey(`${book?.code} ${match[2]}`);
      return reference ? { start: match.index, end: match.index + match[0].length, reference } : [];
    },
  );
}
