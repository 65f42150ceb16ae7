import { foldText, type Language } from '../text';

/** What is typed to confirm that an account is to go. */
export const deletionWords: Record<Language, string> = {
  en: 'DELETE',
  pt: 'EXCLUIR',
  es: 'ELIMINAR',
};

export function isDeletionWord(typed: string): boolean {
  return Object.values(deletionWords).some((word) => foldText(word) === foldText(typed.trim()));
}
