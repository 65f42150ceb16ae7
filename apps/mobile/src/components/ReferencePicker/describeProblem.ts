import {
  bookName,
  booksOfCanon,
  findBook,
  type CanonSize,
  type Language,
  type ReferenceProblem,
} from '@notebook/model';
import type { TFunction } from 'i18next';

export function describeProblem(
  { bookCode, problem }: { bookCode: string; problem: ReferenceProblem },
  { t, language, canonSize }: { t: TFunction; language: Language; canonSize: CanonSize },
): string {
  if (problem === 'backwards') return t('scripture.problem.backwards');
  if (problem !== 'no-such-chapter') return t('scripture.problem.fromOne');
  const book = booksOfCanon(canonSize).find(({ code }) => code === bookCode) ?? findBook(bookCode);
  return t('scripture.problem.chapters', {
    book: bookName(bookCode, language),
    count: book?.chapters,
  });
}
