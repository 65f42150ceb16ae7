import { referenceKey, referenceLabel, type Note } from '@notebook/model';
import { stringify } from 'yaml';
import { ownIdKey, ownIdOf } from '../readers/markdown/ownFrontMatter';

/** A note with the names that its ids stand for. */
export interface NamedNote extends Note {
  tags: string[];
  speakers: string[];
  series?: string;
}

/** Front matter that Obsidian shows as properties, then the body exactly as it is. */
export function markdownFile(note: NamedNote): string {
  const unlessEmpty = (values: string[]) => (values.length > 0 ? values : undefined);
  const fields = {
    title: note.title,
    date: note.studyDate,
    tags: unlessEmpty(note.tags),
    speaker: unlessEmpty(note.speakers),
    series: note.series,
    references: unlessEmpty(note.references.map((each) => referenceLabel(each, note.language))),
    created: note.createdAt,
    updated: note.updatedAt,
    language: note.language,
    'psalm-numbering': note.psalmNumbering,
    pinned: note.pinned || undefined,
    theme: note.theme === 'auto' ? undefined : note.theme,
    dismissed: unlessEmpty(note.dismissedReferences),
    'main-passage': note.mainPassage ? referenceKey(note.mainPassage) : undefined,
    template: note.templateId ?? undefined,
    [ownIdKey]: ownIdOf(note),
  };
  // One line a value, so that no title can hold a line that closes the front matter.
  const yaml = stringify(fields, { lineWidth: 0, blockQuote: false, doubleQuotedAsJSON: true });
  return `---\n${yaml}---\n${note.body}`;
}
