import type { NamedNote } from '@notebook/formats';
import { calendarDateOf, exportFormat, type Note } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { PhotoStore } from '../photos';
import { lacksNotes } from './lacksNotes';

export interface MarkdownExport {
  name: string;
  /** In parts, each made when it is asked for. */
  content: AsyncIterable<Uint8Array>;
  count: number;
  /** All notes were asked for, and some have yet to reach this device. */
  isPartial: boolean;
  /** Ids of the photos that could not be fetched. It is whole once `content` has been read. */
  missingPhotos: string[];
}

/** A zip of these notes, or of all. It holds unsent edits, and needs the network only for photos that the device lacks. */
export async function exportMarkdown(
  { replica, tags, speakers, series, ports, photos, sync }: WorkspaceCore & { photos: PhotoStore },
  chosen?: readonly Note[],
): Promise<MarkdownExport> {
  const isPartial = !chosen && (await lacksNotes({ sync }));
  const { pace } = ports.scheduler.start();
  const { markdownZip } = await import('@notebook/formats');
  await pace();
  await replica.whenLoaded();
  replica.flushDrafts();
  const notes = chosen ?? replica.all('notes');

  function* named(): Generator<NamedNote> {
    for (const listed of notes) {
      const note = replica.get('notes', listed.id) ?? listed;
      yield {
        ...note,
        tags: tags.resolveAll(note.tagIds).map(({ name }) => name),
        series: series.resolveAll(note.seriesIds ?? [])[0]?.name,
        speakers: speakers.resolveAll(note.speakerIds).map(({ name }) => name),
      };
    }
  }

  const missingPhotos: string[] = [];
  async function readPhoto(id: string) {
    const bytes = await photos.read(id).catch(() => undefined);
    if (!bytes) missingPhotos.push(id);
    await pace();
    return bytes;
  }

  return {
    name: `${exportFormat.format}-${calendarDateOf(ports.clock.now())}.zip`,
    content: markdownZip(named(), { pace, readPhoto }),
    missingPhotos,
    isPartial,
    count: notes.length,
  };
}
