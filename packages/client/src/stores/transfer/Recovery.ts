import type { FittedNote, SourceNote } from '@notebook/formats';
import { photoIdsIn, replacePhotoIds, replacePhotoLines, timestampOf } from '@notebook/model';
import { withoutNoteLinks, type Note, type NoteVersion } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

/** What the files can give back to notes that are here already. The notes themselves never change. */
export class Recovery {
  readonly versions = new Map<string, NoteVersion>();
  /** By stand-in id, the id under which a note or a version names the photo. */
  readonly photos = new Map<string, string>();

  constructor(
    private readonly workspace: WorkspaceCore,
    private readonly heldPhotos: ReadonlySet<string>,
    private readonly contentId: (note: SourceNote) => string,
  ) {}

  /** Says whether the file's copy of `here` has anything that this device lacks. */
  offer(copy: FittedNote, here: Note, source: SourceNote): boolean {
    const version = this.versionOf(copy, here, source);
    if (version) this.versions.set(version.id, version);
    const named = [...photoIdsIn(here.body), ...photoIdsIn(version?.body ?? '')];
    const lost = [...(source.exportedPhotoIds ?? [])].filter(
      ([, id]) => named.includes(id) && !this.heldPhotos.has(id),
    );
    for (const [standIn, id] of lost) this.photos.set(standIn, id);
    return version !== undefined || lost.length > 0;
  }

  private versionOf(copy: FittedNote, here: Note, source: SourceNote): NoteVersion | undefined {
    if (copy.updatedAt === here.updatedAt || saysTheSame(copy, here)) return undefined;
    const { replica, ports } = this.workspace;
    const title = `${here.id} ${copy.title}`;
    const id = this.contentId({ ...source, title, body: wordsOf(copy), passages: [] });
    const shelved = replica.shelf.list.get(here.id)?.versions ?? [];
    if (replica.get('noteVersions', id) || shelved.some((each) => each.id === id)) return undefined;
    return {
      id,
      noteId: here.id,
      title: copy.title,
      body: replacePhotoIds(copy.body, (each) => source.exportedPhotoIds?.get(each) ?? each),
      // Release 0.1.0 has words for no other reasons than its own.
      reason: 'sitting',
      imported: true,
      // With the file's own date it could be past the versions that History shows.
      updatedAt: timestampOf(ports.clock.now()),
    };
  }
}

type Writing = Pick<Note, 'title' | 'body'>;

export function saysTheSame(a: Writing, b: Writing): boolean {
  return a.title === b.title && (a.body === b.body || wordsOf(a) === wordsOf(b));
}

/** An imported photo gets a new id and size, and a wikilink is a link only if its note came too. */
function wordsOf({ body }: Writing): string {
  return withoutNoteLinks(replacePhotoLines(body, ({ caption }) => `![${caption}]`));
}
