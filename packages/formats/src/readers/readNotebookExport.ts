import {
  collections,
  documentLimits,
  exportedCollections,
  exportFormat,
  followMerges,
  isLabelCollection,
  nestsDeeperThan,
  noteSchema,
  type Label,
  type LabelCollection,
  type PersonalDocument,
} from '@notebook/model';
import type Joi from 'joi';
import type { Findings } from '../Findings';
import { readDate } from '../notes/readDate';
import { sourceNote, type SourceNote } from '../notes/SourceNote';
import { Unreadable } from '../Skip';

type Json = Record<string, unknown>;
type Labels = Record<LabelCollection, Map<string, Label>>;

const ourDate = /^\d{4}-\d\d-\d\d(?:T[\d:.]+Z)?$/;
const dateFields = [
  ['studyDate', 'day'],
  ['createdAt', 'at'],
  ['updatedAt', 'at'],
] as const;

export async function readNotebookExport(json: Json, findings: Findings): Promise<void> {
  if (Number(json.version) > exportFormat.version) throw new Unreadable('newer-export');
  if (!Array.isArray(json.notes)) throw new Unreadable('damaged');
  findings.recognise('notebook');
  const labels: Labels = { tags: new Map(), speakers: new Map(), series: new Map() };

  // Labels come first in this table, so their names are known when the notes are read.
  for (const collection of exportedCollections) {
    const records: unknown[] = [json[collection] ?? []].flat();
    for (const [index, record] of records.entries()) {
      const name = nameOf(record) || `${collection} #${index + 1}`;
      if (collection === 'notes') {
        findings.readNote(name, () => noteOf(withOurDates(record, findings), labels));
      } else {
        findings.attempt(name, () => {
          const doc = validated<PersonalDocument>(
            collections[collection].schema,
            withOurDates(record, findings),
          );
          findings.documents.push({ collection, doc });
          if (isLabelCollection(collection)) labels[collection].set(doc.id, doc as Label);
        });
      }
      await findings.pace();
    }
  }
}

/** A tool that the export passed through may have spelled its dates another way. */
function withOurDates(record: unknown, { options }: Findings): Json {
  const fields = { ...(record as Json) };
  for (const [key, kind] of dateFields) {
    const written = fields[key];
    if (typeof written !== 'string' || ourDate.test(written)) continue;
    fields[key] = readDate(written, options.dateOrder)?.[kind] ?? written;
  }
  return fields;
}

function noteOf(record: Json, labels: Labels): SourceNote {
  // The text is checked apart, since an overlong one is continued rather than refused.
  const { title = '', body = '', ...fields } = record;
  if (typeof title !== 'string' || typeof body !== 'string') throw new Unreadable('broken');
  const note = validated(noteSchema, fields);
  if (note.deletedAt) throw new Unreadable('trashed');
  return sourceNote({
    title,
    body,
    tags: note.tagIds.flatMap((id) => labelName(id, labels.tags)),
    speakers: note.speakerIds.flatMap((id) => labelName(id, labels.speakers)),
    own: { ...note, sharedGroupIds: [] },
  });
}

function validated<T>(schema: Joi.Schema<T>, record: unknown): T {
  // The schemas carry unknown fields through, and one nested without end could not be stored.
  if (nestsDeeperThan(documentLimits.nesting, record)) throw new Unreadable('broken');
  const result = schema.validate(record);
  if (result.error) throw new Unreadable('broken', result.error.details[0]?.path.join('.'));
  return result.value;
}

function labelName(id: string, labels: Map<string, Label>): string[] {
  const label = followMerges(id, (next) => labels.get(next));
  return label ? [label.name] : [];
}

function nameOf(record: unknown): string {
  const { title, name } = { ...(record as Json) };
  return [title, name].find((value): value is string => typeof value === 'string') ?? '';
}
