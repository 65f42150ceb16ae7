import { photoLinesIn, type PhotoLine } from '../photos';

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
