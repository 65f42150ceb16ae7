import type { NamedNote } from '@notebook/formats';
import { calendarDateOf, exportFormat, type Note } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

export interface MarkdownExport {
  name: string;
  /** In parts. */
  content: Uint8Array[];
  count: number;
}

/** A zip of these notes, or of all. It holds unsent edits, and needs no network. */
export async function exportMarkdown(
  { replica, tags, speakers, ports }: WorkspaceCore,
  chosen?: readonly Note[],
): Promise<MarkdownExport> {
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
        speakers: speakers.resolveAll(note.speakerIds).map(({ name }) => name),
      };
    }
  }

  return {
    name: `${exportFormat.format}-${calendarDateOf(ports.clock.now())}.zip`,
    content: await markdownZip(named(), pace),
    count: notes.length,
  };
}
