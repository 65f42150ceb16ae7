import { photoIdsIn, photoLinesIn, type PhotoLine } from '../photos';

/** Stands for a photo where there can only be text. It needs no translation. */
export const photoSign = '📷';

/** The text with other words in place of each photo line. */
export function replacePhotoLines(
  text: string,
  wordsFor: (photo: PhotoLine, line: string) => string,
): string {
  let replaced = '';
  let next = 0;
  for (const photo of photoLinesIn(text)) {
    replaced += text.slice(next, photo.start) + wordsFor(photo, text.slice(photo.start, photo.end));
    next = photo.end;
  }
  return replaced + text.slice(next);
}

/** For searching: of each photo line only the caption is left, and nothing has moved. */
export function withPhotosBlanked(text: string): string {
  return replacePhotoLines(text, (_, line) => {
    const start = line.indexOf('![') + 2;
    return (' '.repeat(start) + line.slice(start, line.lastIndexOf(']('))).padEnd(line.length);
  });
}

/** Two texts to be compared, in which numbers tell their photos apart. */
export function withPhotosNumbered(first: string, second: string): [string, string] {
  const ids = photoIdsIn(`${first}\n${second}`);
  const numbered = (text: string) =>
    replacePhotoLines(text, ({ id, caption }) =>
      `${photoSign} ${ids.indexOf(id) + 1} ${caption}`.trimEnd(),
    );
  return [numbered(first), numbered(second)];
}

/** The photos that a passage out of these two texts names by number. */
export function photoIdsInPair(passage: string, first: string, second: string): string[] {
  if (!passage.includes(photoSign)) return [];
  const numbers = passage
    .split(photoSign)
    .slice(1)
    .map((rest) => parseInt(rest));
  return photoIdsIn(`${first}\n${second}`).filter((_, at) => numbers.includes(at + 1));
}
