import { documentSchema, type PersonalDocument } from '../documents/personalDocument';
import { noteLimits } from '../notes';
import { readPhotoLine } from '../photos';
import { psalmNumberingSchema, type PsalmNumbering } from '../scripture';
import { languageSchema, textSchema, type Language } from '../text';

export const templateNameLimit = 80;

/** Text that a note can start from. */
export interface Template {
  id: string;
  name: string;
  body: string;
  /** Decides what the abbreviations in the text mean. */
  language: Language;
  /** How the psalms typed in it are numbered. Absent is `hebrew`. */
  psalmNumbering?: PsalmNumbering;
}

export type SavedTemplate = Template & PersonalDocument;

export const templateSchema = documentSchema<SavedTemplate>({
  name: textSchema(templateNameLimit).trim().required(),
  body: textSchema(noteLimits.body).min(0).default(''),
  language: languageSchema.default('en'),
  psalmNumbering: psalmNumberingSchema,
});

/** A photo is kept only while a note shows it, so a template takes none. */
export function templateBodyOf(noteBody: string): string {
  return noteBody
    .split('\n')
    .filter((line) => !readPhotoLine(line))
    .join('\n');
}

/** Where writing starts: the end of the first line that has no words, or else of the text. */
export function firstGapIn(body: string): number {
  const gap = /^(?:[-*] (?:\[ \] )?|\d+\. |> )?$/m.exec(body);
  return gap ? gap.index + gap[0].length : body.length;
}
