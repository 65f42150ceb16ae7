import { languages, readReferenceList } from '@notebook/model';

/** In any language, since files are read before the user says which they are in. */
export function isPassage(text: string): boolean {
  return languages.some((language) => readReferenceList(text, language).references.length > 0);
}
