import {
  cleanText,
  findNamedReferences,
  fitNoteText,
  readReferenceList,
  titleOfPart,
  languages,
  nameKey,
  labelKinds,
  type LabelCollection,
  noteLimits,
  notePassages,
  referenceKey,
  referenceProblem,
  timestampOf,
  type Language,
  type Note,
  type Reference,
} from '@notebook/model';
import { shorten } from './cutText';
import { contentId } from './fingerprint';
import { dateAt } from './readDate';
import type { SourceNote } from './SourceNote';

/** Within every limit of a note. Its labels are names, unless it has `tagIds`. */
export interface FittedNote extends Partial<Note> {
  id: string;
  title: string;
  body: string;
  language: Language;
  studyDate: string;
  references: Reference[];
  tags: string[];
  speakers: string[];
  series: string[];
}

const namedNumber = /\p{L}{1,20}\.?\s?\d|\band\b/gu;

/** Nothing is cut: what a field cannot hold goes to the body, and a long body to further notes. */
export function fitNote(source: SourceNote, language: Language, now: number): FittedNote[] {
  const { own } = source;
  const id = own?.id ?? contentId(source);
  const spill: string[] = [];
  const fields = {
    ...datesOf(source, now),
    pinned: source.pinned,
    references: fitPassages(source.passages, own?.language ?? language, spill),
    tags: fitNames([...source.tags, ...(source.folderTags ?? [])], 'tags', spill),
    speakers: fitNames(source.speakers, 'speakers', spill),
    series: fitNames(source.series ?? [], 'series', spill),
    language,
    ...mainPassageOf(source, language),
    ...own,
  };
  const writing = [source.body, spill.join('\n')].filter(Boolean).join('\n\n');
  const heading = own?.id ? source.title : source.title.replace(/[\t\r\n]+/g, ' ');
  const { title, bodies } = fitNoteText(cleanText(heading), cleanText(writing));

  return bodies.map((body, index) => ({
    ...fields,
    id: index === 0 ? id : `${id.slice(0, 90)}-${index + 1}`,
    title: index === 0 ? title : titleOfPart(title, index + 1),
    body,
  }));
}

function datesOf({ studied, created, updated }: SourceNote, now: number) {
  const made = created ?? studied ?? updated ?? dateAt(now);
  // A sermon planned for next month would otherwise stay above every note written until then.
  const notLater = (at: string) => timestampOf(Math.min(Date.parse(at), now));
  return {
    studyDate: (studied ?? made).day,
    createdAt: notLater(made.at),
    updatedAt: notLater((updated ?? made).at),
  };
}

/** Stated only where the note would not come to it by itself, so that it otherwise follows the text. */
function mainPassageOf({ title, body, passageClues = [] }: SourceNote, language: Language) {
  for (const clue of passageClues) {
    const [found] = findNamedReferences(clue, language);
    const mainPassage = found?.run ?? found?.reference;
    if (!mainPassage || referenceProblem(mainPassage)) continue;
    const { main } = notePassages({ title, body: body.slice(0, 2000), language, references: [] });
    return main && referenceKey(main) === referenceKey(mainPassage) ? {} : { mainPassage };
  }
  return {};
}

function fitNames(names: string[], kind: LabelCollection, spill: string[]): string[] {
  const fitted = new Map<string, string>();
  for (const name of names.map((each) => cleanText(each.trim())).filter(Boolean)) {
    const short = shorten(name, labelKinds[kind].nameLimit);
    const key = nameKey(short);
    if (!fitted.has(key) && fitted.size < noteLimits[kind]) fitted.set(key, short);
    if (short !== name || !fitted.has(key)) spill.push(name);
  }
  return [...fitted.values()];
}

function fitPassages(passages: string[], language: Language, spill: string[]): Reference[] {
  const fitted = new Map<string, Reference>();
  for (const passage of passages) {
    const { references, unread } = readInAnyLanguage(passage, language);
    const fits = fitted.size + references.length <= noteLimits.references;
    if (fits) references.forEach((reference) => fitted.set(referenceKey(reference), reference));
    const isRead = references.length > 0 && unread.length === 0 && !saysMore(passage);
    if (!fits || !isRead) spill.push(passage);
  }
  return [...fitted.values()];
}

/** As "Rom 5:5 (hope)" does. */
function saysMore(passage: string): boolean {
  const hasWords = (text: string) => /\p{L}{2}/u.test(text.replace(namedNumber, ''));
  if (!hasWords(passage)) return false;
  return languages.every((language) => {
    const found = findNamedReferences(passage, language);
    return [...found, null].some((next, at) =>
      hasWords(passage.slice(found[at - 1]?.end, next?.start)),
    );
  });
}

/** It is known to be a passage, so another language's abbreviation beats none. */
function readInAnyLanguage(passage: string, language: Language) {
  const reading = readReferenceList(passage, language);
  if (reading.references.length > 0) return reading;
  const others = languages.map((other) => readReferenceList(passage, other));
  return others.find(({ references }) => references.length > 0) ?? reading;
}
