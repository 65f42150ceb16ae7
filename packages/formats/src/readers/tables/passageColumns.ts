import { isPassage } from '../../notes/isPassage';
import { possibleHeaders, type Row, type TableLayout } from './Table';

/** In English, Portuguese and Spanish, and as AndBible names them. */
const columnNames = {
  book: /^(?:book|livro|libro)$/,
  chapter: /^(?:chapter|capitulo)(?:start)?$/,
  verse: /^(?:verses?|vers(?:icul)?os?)(?:start)?$/,
  lastChapter: /^chapterend$/,
  lastVerse: /^verseend$/,
  title: /^(?:(?:sermon)?title|titulo|bibleref)$/,
  body: /^(?:my)?(?:comments?|commentary|notes?|thoughts?|reflections?|content|body|comentarios?|notas?|anotac(?:ao|oes|ion|iones)|observa[ct](?:ao|oes|ion|ions|iones)|reflex(?:ao|ion)|conteudo|contenido|apuntes)$/,
  studied: /^(?:date|data|fecha)$/,
  created: /^(?:date)?created(?:at|on)?$/,
  updated: /^(?:last)?(?:updated|modified)(?:at|on)?$/,
  tags: /^(?:tags?|labels?|etiquetas?|marcadores)$/,
  speakers: /^(?:speaker|preacher|pregador|predicador|orador)$/,
  series: /^series?$/,
};
const passageName =
  /^(?:(?:osis|bible|scripture|verse)?(?:refs?|references?|verses?|passages?)|scriptures?|text|(?:referencias?|passage[mn]s?|pasajes?|vers(?:icul)?os?|texto|citas?|leitura|lectura)(?:biblic[ao]s?)?)$/;

export type ColumnRole = keyof typeof columnNames | 'passage';
export type ColumnRoles = Partial<Record<ColumnRole, string>>;

const rowsSampled = 30;

export function isAndBible({ columns }: TableLayout): boolean {
  return columns.some((column) => /^(?:osisref|bibleref|ordinalstart)$/.test(column));
}

/** A header that names a passage and some writing, or else no header and a passage in the first cell. */
export function findPassageTable(head: string, extension: string): TableLayout | undefined {
  const isTable = /^[ct]sv$/.test(extension);
  // Prose may open with "Verses, notes". A spreadsheet that is saved as text has tabs.
  if (!isTable && (extension === 'md' || !/^.*(?:\S\t|osisRef)/.test(head))) return undefined;
  const layouts = possibleHeaders(isTable ? head : head.split('\n', 1)[0]!);
  const named = layouts.find(({ columns }) => {
    const { book, chapter, body, title } = rolesAmong(columns);
    const passages = columns.filter((column) => passageName.test(column)).length;
    return (passages > 0 || (book && chapter)) && (body ?? title);
  });
  return named ?? (isTable ? withoutHeader(layouts) : undefined);
}

function withoutHeader(layouts: TableLayout[]): TableLayout | undefined {
  const [layout] = layouts
    .filter(({ headLines }) => headLines === layouts[0]!.headLines)
    .filter(({ headings: [first = '', second = ''] }) => /\p{L}/u.test(second) && isPassage(first))
    // Both "Rm 5,5;Hope" and "Rom 5:5,Hope; joy" split two ways.
    .filter(({ headings: [first = ''] }) => /\d[a-c]?\s*$/.test(first))
    .sort((a, b) => b.headings[0]!.length - a.headings[0]!.length);
  if (!layout) return undefined;
  const columns = layout.columns.map((_, at) => ['passage', 'comment'][at] ?? `${at}`);
  return { ...layout, columns, headings: [], headLines: 0 };
}

/** "Verse" and "Texto" may hold the passage, a number or words, so their cells decide. */
export function rolesOf({ columns }: TableLayout, rows: Row[]): ColumnRoles {
  const sample = rows.slice(0, rowsSampled);
  const [best] = columns
    .filter((column) => passageName.test(column))
    .map((column) => {
      const cited = sample.filter(({ cells }) => isPassage(cells[column]?.slice(0, 60) ?? ''));
      return { column, count: cited.length };
    })
    .sort((a, b) => b.count - a.count);
  const passage = best?.count || !rolesAmong(columns).book ? best?.column : undefined;
  const roles = rolesAmong(columns.filter((column) => column !== passage));
  return passage
    ? { ...roles, passage, book: undefined, chapter: undefined, verse: undefined }
    : roles;
}

function rolesAmong(columns: string[]): ColumnRoles {
  const roles = Object.entries(columnNames).map(([role, name]) => [
    role,
    columns.find((column) => name.test(column)),
  ]);
  return Object.fromEntries(roles);
}
