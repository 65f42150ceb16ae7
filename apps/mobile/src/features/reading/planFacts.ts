import type { TFunction } from 'i18next';

/** "89 chapters · 30 days" */
export function planFacts(t: TFunction, chapters: number, days: number): string {
  return `${t('reading.chapters', { count: chapters })} · ${t('reading.days', { count: days })}`;
}
