import type { FittedNote, ImportContents, Skip, SourceNote } from '@notebook/formats';
import { isLabelCollection, isSameContent, noteSchema } from '@notebook/model';
import { photoIdsIn } from '@notebook/model';
import type { Label, LabelCollection, Language, Note, Preferences } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ImportWorkspace } from './ImportWorkspace';
import type { ImportPlan, PlannedDocument } from './ImportPlan';
import { joinDocument } from './joinDocument';
import { PlannedLabels } from './PlannedLabels';
import { Recovery, saysTheSame } from './Recovery';

type Labels = Record<LabelCollection, PlannedLabels>;

/** An import only adds. `step` is awaited after each note, with the fraction that is done. */
export async function planImport(
  contents: ImportContents,
  language: Language,
  workspace: ImportWorkspace,
  step: (fraction: number) => Promise<void>,
): Promise<ImportPlan> {
  const { contentId, fitNote, skipScopes } = await import('@notebook/formats');
  const { replica, ports } = workspace;
  await replica.whenLoaded();
  const labels = {
    tags: new PlannedLabels('tags', workspace),
    speakers: new PlannedLabels('speakers', workspace),
    series: new PlannedLabels('series', workspace),
  };
  const restored = restoreDocuments(contents, labels, workspace);
  const recovery = new Recovery(workspace, await workspace.photos.heldIds(), contentId);
  const planned = new Map<string, Note>();
  const skipped: ImportPlan['skipped'] = { file: [], note: [], part: [] };
  const skip = (each: Skip) => skipped[skipScopes[each.reason]].push(each);
  const totals = { references: 0, continuations: 0, needsLanguage: false };
  const holderOf = (id: string) => planned.get(id) ?? replica.get('notes', id);
  contents.skipped.forEach(skip);

  /** A later version of a note that is here goes beside it, since neither may be lost. */
  function partsOf(source: SourceNote): FittedNote[] {
    const parts = fitNote(source, language, ports.clock.now());
    const [first] = parts as [FittedNote];
    const holder = source.own?.id ? holderOf(first.id) : undefined;
    const differs = holder && !saysTheSame(holder, first);
    if (!differs || (!planned.has(first.id) && holder.updatedAt > first.updatedAt!)) return parts;
    const own = { ...source.own, id: contentId(source) };
    return fitNote({ ...source, own }, language, ports.clock.now());
  }

  for (const [index, source] of contents.notes.entries()) {
    const parts = partsOf(source);
    const { id, title, studyDate } = parts[0]!;
    const name = title || studyDate;
    const results = parts
      .filter((part) => !holderOf(part.id))
      .map((part) => noteSchema.validate(withLabelIds(part, labels)));
    const recovered = parts.filter((part) => {
      const holder = holderOf(part.id);
      return holder && recovery.offer(part, holder, source);
    });
    if (results.length === 0) {
      const reason = planned.has(id) ? 'repeated' : 'already-here';
      if (recovered.length === 0) skip({ name, reason });
    } else if (results.some(({ error }) => error)) skip({ name, reason: 'broken' });
    else {
      totals.continuations += results.length - 1;
      totals.needsLanguage ||= !source.own?.language;
      for (const { value: note } of results) {
        planned.set(note.id, note);
        // The index will need no second scan when the note is saved.
        totals.references += workspace.searchables.of(note).references.length;
        await step(index / contents.notes.length);
      }
    }
    await step((index + 1) / contents.notes.length);
  }

  const documents = [...Object.values(labels).flatMap(({ added }) => added), ...restored];
  const notes = [...planned.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  const keepsIds = contents.documents.length > 0 || contents.notes.some(({ own }) => own?.id);
  const [versions, lostPhotos] = [[...recovery.versions.values()], recovery.photos];
  const photoIds = new Set([...notes, ...versions].flatMap(({ body }) => photoIdsIn(body)));
  const pictureNames = new Map([...contents.pictureNames].filter(([id]) => photoIds.has(id)));
  const additions = { notes, documents, versions, pictureNames, lostPhotos };
  return { apps: contents.apps, keepsIds, skipped, ...additions, ...totals };
}

function withLabelIds(
  { tags, speakers, series, ...note }: FittedNote,
  labels: Labels,
): Partial<Note> {
  return {
    ...(series.length > 0 && { seriesIds: series.map((name) => labels.series.idOf(name)) }),
    ...note,
    tagIds: note.tagIds ?? tags.map((name) => labels.tags.idOf(name)),
    speakerIds: note.speakerIds ?? speakers.map((name) => labels.speakers.idOf(name)),
  };
}

function restoreDocuments(
  { documents }: ImportContents,
  labels: Labels,
  workspace: WorkspaceCore,
): PlannedDocument[] {
  const { replica } = workspace;
  const restored: PlannedDocument[] = [];
  const seen = new Set<string>();
  for (const { collection, doc } of documents) {
    const key = `${collection}/${doc.id}`;
    const here = replica.get(collection, doc.id);
    // A new account may hold preferences already, from the language chosen at sign-up.
    const replaces =
      collection === 'preferences' &&
      replica.all('notes').length === 0 &&
      !isSameContent(collection, (here as Preferences) ?? null, doc as Preferences);
    if (seen.has(key) || (here && !replaces && !joinDocument({ collection, doc }, workspace)))
      continue;
    seen.add(key);
    if (isLabelCollection(collection)) labels[collection].restore(doc as Label);
    else restored.push({ collection, doc });
  }
  return restored;
}
