import type { Language } from '@notebook/model';
import { useEffect, useState } from 'react';
import { afterPaint } from '../../ui/afterPaint';
import { deviceLanguage } from './deviceLocale';
import type { LanguageWords } from './useWords';

const retryMs = 2000;
const scripts = {
  en: async () => (await import('../../i18n/en')).en,
  pt: async () => (await import('../../i18n/pt')).pt,
  es: async () => (await import('../../i18n/es')).es,
};
const atHand: Partial<Record<Language, LanguageWords>> = {};

async function load(language: Language): Promise<LanguageWords> {
  const words = await scripts[language]();
  return (atHand[language] ??= { language, words });
}

/** So that the language can be changed after the signal is lost, even with no offline copy. */
function loadAll(): void {
  for (const fetchWords of Object.values(scripts)) fetchWords().catch(() => {});
}

// The likeliest is fetched while the notebook, which knows the chosen one, is being opened.
load(deviceLanguage()).catch(() => {});

export function useWords(wanted: Language): LanguageWords | undefined {
  const [last, setLast] = useState<LanguageWords>();
  const [failures, setFailures] = useState(0);
  if (atHand[wanted] && atHand[wanted] !== last) setLast(atHand[wanted]);
  useEffect(() => {
    let isWanted = true;
    load(wanted).then(
      (words) => isWanted && setLast(words),
      () => setTimeout(() => isWanted && setFailures(failures + 1), retryMs),
    );
    return () => void (isWanted = false);
  }, [wanted, failures]);
  useEffect(() => last && afterPaint(loadAll), [last]);
  return last;
}
