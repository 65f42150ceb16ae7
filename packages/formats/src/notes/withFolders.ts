import type { SourceNote } from './SourceNote';

export type FolderUse = 'nothing' | 'tags' | 'series';

/**
 * The folders that each note lay in, the outermost first. Those around every note tell none from
 * another, and are left out, unless there is only the one.
 */
export function foldersOf(notes: readonly SourceNote[]): string[][] {
  const paths = notes.map(({ path }) => path?.split('/').slice(0, -1).filter(isFolder));
  const known = paths.filter((path) => path !== undefined);
  const [first = []] = known;
  let shared = 0;
  while (shared < first.length && known.every((path) => path[shared] === first[shared])) shared++;
  const areTogether = known.every((path) => path.length === shared);
  return paths.map((path = []) => path.slice(areTogether ? -1 : shared));
}

export function withFolders(notes: SourceNote[], use: FolderUse): SourceNote[] {
  if (use === 'nothing') return notes;
  return foldersOf(notes).map((folders, at) => {
    const note = notes[at]!;
    if (use === 'tags') return { ...note, folderTags: folders };
    // "Romans/2019" is a series on Romans.
    const named = folders.filter((folder) => /\p{L}/u.test(folder));
    return note.series?.length ? note : { ...note, series: named.slice(-1) };
  });
}

/** A text bundle is one note. */
function isFolder(name: string): boolean {
  return !/^\.*$|\.textbundle$/i.test(name);
}
