import '@/platform/pluralRules';
import type { Language } from '@notebook/model';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, pt: { translation: pt }, es: { translation: es } },
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
