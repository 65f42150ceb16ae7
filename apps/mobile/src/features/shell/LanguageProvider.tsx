import type { Language, PsalmNumbering } from '@notebook/model';
import { useEffect, useMemo, type ReactNode } from 'react';
import { createDateFormats, DateFormatsContext } from '@/components/dateFormats';
import { PsalmsContext } from '@/components/references/useReferenceLabel';
import { LanguageContext } from '@/components/useLanguage';
import { createTranslator } from '@/i18n/createTranslator';
import { TranslationContext } from '@/i18n/useTranslation';
import { setPageLanguage } from '@/platform/language/pageLanguage';
import { useWords, type LanguageWords } from '@/platform/language/useWords';

interface LanguageProviderProps {
  language: Language;
  psalms?: PsalmNumbering;
  children: ReactNode;
}

/** Puts everything inside it into one language and one numbering of the psalms. */
export function LanguageProvider({ language, ...props }: LanguageProviderProps): ReactNode {
  const atHand = useWords(language);
  return atHand && <InLanguage {...props} {...atHand} />;
}

function InLanguage({
  language,
  words,
  psalms = 'hebrew',
  children,
}: LanguageProviderProps & LanguageWords): ReactNode {
  const translation = useMemo(() => ({ t: createTranslator(language, words) }), [language, words]);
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
