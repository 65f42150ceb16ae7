import { noteSchema, parseReferenceKey, type Note } from '@notebook/model';
import { textChecksum } from '../../notes/fingerprint';
import { sourceNote, type SourceNote } from '../../notes/SourceNote';
import { textsOf, type MarkdownParts } from './frontMatter';

export const ownIdKey = 'notebook-id';

/** The note's id with a checksum of its writing, which tells when another app has edited it. */
export function ownIdOf(note: Pick<Note, 'id' | 'title' | 'body'>): string {
  return `${note.id}/${textChecksum(note)}`;
}

/** The note exactly as we exported it. Undefined for any other file, an edited one included. */
export function readOwnMarkdown({ fields, body }: MarkdownParts): SourceNote | undefined {
  const ownId = fields?.get(ownIdKey);
  const title = fields?.get('title') ?? '';
  if (!fields || typeof ownId !== 'string' || typeof title !== 'string') return undefined;
  const [id = ''] = ownId.split('/');
  if (ownId !== ownIdOf({ id, title, body })) return undefined;

  const mainPassage = parseReferenceKey(textsOf(fields.get('main-passage'))[0] ?? '');
  const result = noteSchema.validate({
    id,
    studyDate: fields.get('date'),
    createdAt: fields.get('created'),
    updatedAt: fields.get('updated'),
    language: fields.get('language'),
    theme: fields.get('theme'),
    pinned: fields.get('pinned'),
    dismissedReferences: textsOf(fields.get('dismissed')),
    ...(fields.has('template') && { templateId: fields.get('template') }),
    ...(fields.has('psalm-numbering') && { psalmNumbering: fields.get('psalm-numbering') }),
    ...(mainPassage && { mainPassage }),
  });
  if (result.error) return undefined;
  const { tagIds, speakerIds, references, ...own } = result.value;
  return sourceNote({
    title,
    body,
    tags: textsOf(fields.get('tags')),
    speakers: textsOf(fields.get('speaker')),
    series: textsOf(fields.get('series')),
    passages: textsOf(fields.get('references')),
    own,
  });
}
