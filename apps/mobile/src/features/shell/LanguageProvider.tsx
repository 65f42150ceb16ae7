import type { Language, PsalmNumbering } from '@notebook/model';
import { useEffect, useMemo, type ReactNode } from 'react';
import { createDateFormats, DateFormatsContext } from '@/components/dateFormats';
import { PsalmsContext } from '@/components/references/useReferenceLabel';
import { LanguageContext } from '@/components/useLanguage';
import { createTranslator } from '@/i18n/createTranslator';
import { TranslationContext } from '@/i18n/useTranslation';
import { setPageLanguage } from '@/platform/language/pageLanguage';

/** Puts everything inside it into one language and one numbering of the psalms. */
export function LanguageProvider({
  language,
  psalms = 'hebrew',
  children,
}: {
  language: Language;
  psalms?: PsalmNumbering;
  children: ReactNode;
}): ReactNode {
  const translation = useMemo(() => ({ t: createTranslator(language) }), [language]);
  const { t } = translation;
  const dates = useMemo(() => createDateFormats(language, t), [language, t]);
  useEffect(() => setPageLanguage(language, t('common.appName')), [language, t]);
  return (
    <TranslationContext value={translation}>
      <LanguageContext value={language}>
        <DateFormatsContext value={dates}>
          <PsalmsContext value={psalms}>{children}</PsalmsContext>
        </DateFormatsContext>
      </LanguageContext>
    </TranslationContext>
  );
}
