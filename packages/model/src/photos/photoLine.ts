/** A file that never changes. Its id means something only to its owner's notes. */
export interface Photo {
  id: string;
  width: number;
  height: number;
}

export interface PhotoLine extends Photo {
  caption: string;
}

export const photoLimits = { bytes: 10 * 1024 * 1024 } as const;

const id = String.raw`[\w-]{1,40}`;
const side = String.raw`[1-9]\d{0,4}`;
// The scanner takes whatever stands before ".jpg" for a file name, in release 0.1.0 too.
const address = String.raw`\]\(photos/(${id})\.jpg#(${side})x(${side})\)`;
const wholeLine = new RegExp(String.raw`^\s*!\[((?:\\.|[^\\\]\n])*)${address}\s*$`);
const anyAddress = new RegExp(address, 'g');
const telltale = '](photos/';

export const photoIdPattern = new RegExp(`^${id}$`);

/** Relative to the note, so that an exported folder opens with its pictures. */
export function photoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** The size is in the line, so that a page is laid out before the file has come. */
export function writePhotoLine({ id, width, height }: Photo, caption = ''): string {
  const label = caption.replace(/\s+/g, ' ').trim();
  return `![${label.replace(/[\\[\]`<]/g, '\\$&')}](${photoPath(id)}#${width}x${height})`;
}

export function readPhotoLine(line: string): PhotoLine | undefined {
  const found = line.includes(telltale) && wholeLine.exec(line);
  if (!found) return undefined;
  const caption = found[1]!.replace(/\\([!-/:-@[-`{-~])/g, '$1');
  return { id: found[2]!, width: Number(found[3]), height: Number(found[4]), caption };
}

export function photoLinesIn(text: string): (PhotoLine & { start: number; end: number })[] {
  if (!text.includes(telltale)) return [];
  let end = -1;
  return text.split('\n').flatMap((line) => {
    const start = end + 1;
    end = start + line.length;
    const photo = readPhotoLine(line);
    return photo ? { ...photo, start, end } : [];
  });
}

/** Each once. Also from within a line: words typed beside a photo must not cost it its file. */
export function photoIdsIn(text: string): string[] {
  if (!text.includes(telltale)) return [];
  return [...new Set([...text.matchAll(anyAddress)].map((found) => found[1]!))];
}

export function replacePhotoIds(text: string, newIdOf: (id: string) => string): string {
  return text.replace(anyAddress, (written, old) =>
    written.replace(photoPath(old), photoPath(newIdOf(old))),
  );
}
