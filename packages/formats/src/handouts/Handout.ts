import {
  noteReferences,
  parseMarkdown,
  referenceLabel,
  withoutNoteLinks,
  type Language,
  type List,
  type MarkdownBlock,
  type Note,
  type PsalmNumbering,
  type Reference,
} from '@notebook/model';

/** A note or a list as someone without the app gets it. Tags are private, and stay out. */
export interface Handout {
  language: Language;
  title: string;
  byline: string;
  blocks: MarkdownBlock[];
  passages: { label: string; link: string; comment: string }[];
}

export interface HandoutContext {
  /** For the names of the books. */
  language: Language;
  /** For a list. A note's passages are numbered as its text is. */
  psalms?: PsalmNumbering;
  webLink(reference: Reference): string;
}

export function noteHandout(note: Note, byline: string, context: HandoutContext): Handout {
  return {
    language: note.language,
    title: note.title,
    byline,
    blocks: parseMarkdown(withoutNoteLinks(note.body), note),
    passages: noteReferences(note).map((reference) =>
      passageOf(reference, '', { ...context, psalms: note.psalmNumbering }),
    ),
  };
}

export function listHandout(list: List, context: HandoutContext): Handout {
  const items = [...list.items].sort((a, b) => a.position - b.position);
  return {
    language: context.language,
    title: list.name,
    byline: '',
    blocks: [],
    passages: items.map(({ reference, note }) => passageOf(reference, note, context)),
  };
}

function passageOf(reference: Reference, comment: string, context: HandoutContext) {
  const label = referenceLabel(reference, context.language, context.psalms);
  return { label, link: context.webLink(reference), comment: comment.trim() };
}
