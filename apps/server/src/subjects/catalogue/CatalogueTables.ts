/** Edited by hand in SQL, so nothing in a row is trusted until it has been checked. */
export interface ThemeRow {
  id: string;
  title_en: string;
  title_pt: string | null;
  title_es: string | null;
  description_en: string | null;
  description_pt: string | null;
  description_es: string | null;
  /** As a person writes them in English: `Psalm 23; John 10:11-18`. */
  passages: string;
  published: number;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    themes: ThemeRow;
  }
}
