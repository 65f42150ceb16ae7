import '@/platform/language/pluralRules';
import type { Language } from '@notebook/model';
import { createInstance, type TFunction } from 'i18next';
import type { en } from './en';
import type { Translation } from './Translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: Language, words: Translation<typeof en>): TFunction {
  // Brazil's plural rule would write "0 nota". Portugal's differs from it in nothing else that counts here.
  const lng = language === 'pt' ? 'pt-PT' : language;
  const instance = createInstance({
    lng,
    resources: { [lng]: { translation: words } },
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  // The built-in one makes a new `Intl` format for every number that it has not seen.
  const numbers = new Intl.NumberFormat(language);
  instance.services.formatter!.add('number', (value) => numbers.format(value));
  return remembering(instance.t as Translate) as TFunction;
}

type Translate = (key: string, values?: object) => string;

/** Screens ask for the same labels and counts over and over. Phrases with users' words are not kept. */
function remembering(translate: Translate): Translate {
  const phrases = new Map<string, string>();
  return (key, values) => {
    const { count, ...others }: { count?: number } = values ?? {};
    if (Object.keys(others).length > 0) return translate(key, values);
    const id = `${key} ${count}`;
    if (!phrases.has(id)) phrases.set(id, translate(key, values));
    return phrases.get(id)!;
  };
}
