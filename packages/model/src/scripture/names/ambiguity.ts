import type { Language } from '../../text';

/**
 * What else a book's name or abbreviation can be. The likelier the other meaning, the more the
 * words around it have to show.
 */
export type Ambiguity =
  | 'none'
  /** "Call John 3 times" */
  | 'person'
  /** "the acts 2 and 3" */
  | 'noun'
  /** In lower case, more often not the book: "dormi mal 2 noites", "rev 2". */
  | 'word'
  /** Even with a capital, more often not the book: "Rm 8", "Song 3". */
  | 'label'
  /** A month or a weekday: "Mar 5", "Jue 19:30". */
  | 'calendar'
  /** A small word that any number may follow: "os 12", "is 10:30". */
  | 'particle';

type WordsByAmbiguity = Partial<Record<Ambiguity, string>>;

const inEveryLanguage: WordsByAmbiguity = {
  person: `
    joshua ruth ezra nehemiah esther isaiah jeremiah ezekiel daniel hosea joel amos jonah micah
    nahum malachi zechariah zachariah matthew mathew matthews mathews luke john jhon titus james
    jude judith baruch josue rute rut esdras neemias nehemias ester isaias izaias jeremias ezequiel
    oseias oseas jonas miqueias miqueas naum zacarias malaquias mateus matheus mateo matteo marcos
    lucas joao juan tito tiago thiago santiago judas tobias judite judit abdias filemon dan jon`,
  noun: `
    acts atos actos hechos judges juizes jueces kings reis reyes revelation revelations proverb
    proverbio canticos cronicas cronica wisdom sabedoria sabiduria eclesiastico hebrew`,
  word: 'mark job numbers numeros num rev ex col gal mal est prov pro lev',
};

const byLanguage: Record<Language, WordsByAmbiguity> = {
  en: {
    person: 'matt phil josh zach',
    word: 'mat mic lam hag nah jam pet king kin kg ch th sa sm ma mac mc co pt ti ac ct ml nm ge ec',
    label:
      'song rm mr pp re es da le mi ho ga la lu nb sg sos sir bar act philip cant tit nam hg tb',
    calendar: 'mar',
    particle: 'is am',
  },
  pt: {
    word: 'is at ap pr sal ml cl tb ne et ab ob ag rs re pe sa cor mb mac br jt tit fl fm marc',
    label: 'ed sr tia bar',
    calendar: 'mar sab',
    particle: 'os na',
  },
  es: {
    word: 'is sal ap pr ml cl he ha so za ag ab na ba s r p m re sa rey mac st ti cantar film marc',
    label: 'bar',
    calendar: 'mar jue sab',
    particle: 'mi si os',
  },
};

export function ambiguitiesIn(language: Language): Map<string, Ambiguity> {
  return new Map(
    [inEveryLanguage, byLanguage[language]]
      .flatMap((lists) => Object.entries(lists) as [Ambiguity, string][])
      .flatMap(([ambiguity, list]) => list.split(/\s+/).map((word) => [word, ambiguity] as const)),
  );
}
