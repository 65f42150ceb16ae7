import Joi from 'joi';

export const languages = ['en', 'pt', 'es'] as const;
export type Language = (typeof languages)[number];
export type Localized = Record<Language, string>;

export const languageSchema = Joi.string().valid(...languages);

export function isLanguage(code: unknown): code is Language {
  return languages.includes(code as Language);
}
