import type { Language } from '@notebook/model';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createDateFormats, DateFormatsContext } from '@/components/dateFormats';
import { LanguageContext } from '@/components/useLanguage';
import { createI18n } from '@/i18n/createI18n';
import { setPageLanguage } from '@/platform/pageLanguage';

/** Puts everything inside it into one language. */
export function Words({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  const i18n = useMemo(() => createI18n(language), [language]);
  const dates = useMemo(() => createDateFormats(language, i18n.t), [language, i18n]);
  useEffect(() => setPageLanguage(language, i18n.t('common.appName')), [language, i18n]);
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <DateFormatsContext value={dates}>{children}</DateFormatsContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
