import { plainExcerpt, replacePhotoLines } from '@notebook/model';

/** For text that is also kept whole somewhere else. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${text.slice(0, limit - 1).replace(/\s\S{0,15}$|[\ud800-\udbff]$/, '')}…`;
}

/** Without the empty lines around it. The first line keeps its indentation. */
export function trimLines(text: string): string {
  const firstWord = text.length - text.trimStart().length;
  return text.slice(text.lastIndexOf('\n', firstWord) + 1).trimEnd();
}

export function titleFromFirstLine(body: string): string {
  const words = replacePhotoLines(body, ({ caption }) => caption);
  const [line = ''] = words.trimStart().slice(0, 400).split('\n', 1);
  return shorten(plainExcerpt(line), 80);
}
