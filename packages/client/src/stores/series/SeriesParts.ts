import {
  addDays,
  bookCoverage,
  calendarDateOf,
  compareTimes,
  daysBetween,
  followingPassage,
  type BookCoverage,
  type CalendarDate,
  type Label,
  type Note,
  type Reference,
  type Series,
} from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteDraft, NoteFields, NoteStores } from '../notes';
import type { SearchStores } from '../search';
import { PartIndex } from './PartIndex';

export interface NextPart {
  series: Series;
  number: number;
  passage: Reference | null;
  /** What it takes over from the last part. */
  fields: NoteFields;
}

export interface SeriesOverview {
  /** Oldest first. */
  parts: Note[];
  /** Those who speak most come first. */
  speakers: Label[];
  coverage: BookCoverage[];
}

const week = 7;

/** The notes of each series. Their names are in `series`, as the tags' are in `tags`. Observable. */
export class SeriesParts {
  private readonly index: PartIndex;

  constructor(private readonly workspace: WorkspaceCore & NoteStores & SearchStores) {
    this.index = new PartIndex(workspace);
  }

  /** Oldest first. */
  idsIn(seriesId: string): string[] {
    return [...this.index.numbersIn(seriesId).keys()];
  }

  lastOf(seriesId: string): Note | undefined {
    return this.workspace.replica.get('notes', this.idsIn(seriesId).pop() ?? '');
  }

  /** Empty ones, which were just made, then the last continued. */
  inOrder(some: readonly Series[]): Series[] {
    return some
      .map((series) => ({ series, date: this.lastOf(series.id)?.studyDate ?? '9999' }))
      .sort((a, b) => compareTimes(b.date, a.date))
      .map(({ series }) => series);
  }

  /** It has no number while older notes are being read, or before it is kept. */
  placeOf(note: Pick<Note, 'id' | 'seriesIds'>): { series: Series; number?: number } | undefined {
    const [series] = this.workspace.series.resolveAll(note.seriesIds ?? []);
    if (!series) return undefined;
    const { loaded } = this.workspace.replica;
    return { series, number: loaded ? this.index.numbersIn(series.id).get(note.id) : undefined };
  }

  passageOf(noteId: string): Reference | null {
    return this.workspace.noteIndex.entry(noteId)?.passages.main ?? null;
  }

  overviewOf(seriesId: string): SeriesOverview {
    const { replica, speakers } = this.workspace;
    const parts = this.idsIn(seriesId).flatMap((id) => replica.get('notes', id) ?? []);
    const counts = new Map<Label, number>();
    for (const speaker of parts.flatMap(({ speakerIds }) => speakers.resolveAll(speakerIds))) {
      counts.set(speaker, (counts.get(speaker) ?? 0) + 1);
    }
    return {
      parts,
      speakers: [...counts].sort(([, a], [, b]) => b - a).map(([speaker]) => speaker),
      coverage: bookCoverage(parts.flatMap(({ id }) => this.passageOf(id) ?? [])),
    };
  }

  nextPartOf(series: Series): NextPart {
    const ids = this.idsIn(series.id);
    const last = this.lastOf(series.id);
    const passage = this.passageAfter(ids);
    const { speakerIds = [], tagIds = [], templateId } = last ?? {};
    const fields = {
      seriesIds: [series.id],
      speakerIds,
      tagIds,
      references: passage ? [passage] : [],
      ...(last && { language: last.language }),
      ...(templateId !== undefined && { templateId }),
    };
    return { series, number: ids.length + 1, passage, fields };
  }

  /** Returns the id of a note that is kept once something is entered. */
  startNext(series: Series): string {
    const { notes, ports } = this.workspace;
    const today = calendarDateOf(ports.clock.now());
    const latest = this.lastOf(series.id)?.studyDate ?? today;
    // A preacher plans ahead, and the new part must still come last.
    const studyDate = latest > today ? addDays(latest, week) : today;
    return notes.create({ ...this.nextPartOf(series).fields, studyDate });
  }

  /** For a note of this date: the series whose last part was a week before, give or take a day. */
  dueOn(date: CalendarDate): NextPart[] {
    const { replica, series } = this.workspace;
    if (!replica.loaded) return [];
    const daysOff = ({ id }: Series) =>
      Math.abs(daysBetween(this.lastOf(id)?.studyDate ?? date, date) - week);
    return series.all
      .filter((each) => daysOff(each) <= 1)
      .sort((a, b) => daysOff(a) - daysOff(b))
      .map((each) => this.nextPartOf(each));
  }

  /** Makes an unwritten note the next part. What the writer has chosen in it stays. */
  continueIn(draft: NoteDraft, { fields: { templateId, language, ...carried } }: NextPart): void {
    const { templates } = this.workspace;
    const { speakerIds, tagIds, references } = draft.note;
    draft.prefill({
      ...carried,
      tagIds: [...new Set([...tagIds, ...(carried.tagIds ?? [])])],
      ...(speakerIds.length > 0 && { speakerIds }),
      ...(references.length > 0 && { references }),
      ...(language && { language }),
    });
    const template = templates.find(templateId, draft.note.language);
    if (template) templates.apply(draft, template);
    else if (templateId === null) templates.takeAway(draft);
  }

  /** Moves notes into a series, or with null out of theirs. Returns the way to undo. */
  file(noteIds: readonly string[], seriesId: string | null): () => void {
    const { notes, replica } = this.workspace;
    const before = new Map(noteIds.map((id) => [id, replica.get('notes', id)?.seriesIds ?? []]));
    notes.fileAll(noteIds, () => ({ seriesIds: seriesId ? [seriesId] : [] }));
    return () => notes.fileAll(noteIds, ({ id }) => ({ seriesIds: before.get(id) }));
  }

  /** A series named as the tag, of its notes that are in none yet. The tag stays. */
  async makeFromTag(tag: Label): Promise<{ series: Series; count: number; undo(): void }> {
    const { replica, tags } = this.workspace;
    await replica.whenLoaded();
    const isNew = !this.workspace.series.named(tag.name);
    const series = this.workspace.series.ensure(tag.name);
    const ids = replica
      .all('notes')
      .filter(({ tagIds }) => tagIds.some((id) => tags.resolve(id)?.id === tag.id))
      .filter((note) => !this.placeOf(note))
      .map(({ id }) => id);
    const unfile = this.file(ids, series.id);
    const undo = () => {
      unfile();
      if (isNew && this.idsIn(series.id).length === 0) replica.remove('series', series.id);
    };
    return { series, count: ids.length, undo };
  }

  /** A series that roams between books has no passage that follows. One visit elsewhere is passed over. */
  private passageAfter(ids: string[]): Reference | null {
    const recent = ids.slice(-5).flatMap((id) => this.passageOf(id) ?? []);
    const books = bookCoverage(recent).map(({ bookCode }) => bookCode);
    const last = recent
      .slice(-2)
      .reverse()
      .find(({ bookCode }) => books.includes(bookCode));
    return last ? followingPassage(last) : null;
  }
}
