import { isLanguage, type Language } from '@notebook/model';
import { getLocales } from 'expo-localization';

const usualLocales: Record<Language, string> = { en: 'en-GB', pt: 'pt-BR', es: 'es-419' };

export function deviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

/** The device's own region where it has one for the language, as in `en-US`. */
export function localeFor(language: Language): string {
  const region = getLocales()
    .find((locale) => locale.languageCode === language)
    ?.languageTag.match(/-([A-Z]{2})\b/)?.[1];
  return region ? `${language}-${region}` : usualLocales[language];
}
