import { passageNumbers, type Reference } from '../reference';
import { inNumbering } from './psalmNumbering';

/** A stored psalm as missals print it, the Hebrew number in brackets: "50(51):12". */
export function bothNumbers(stored: Reference): string {
  const { chapter, chapterEnd = chapter } = stored;
  const greek = inNumbering(stored, 'greek');
  const greekEnd = greek.chapterEnd ?? greek.chapter;
  const isWhole = stored.verseStart === null;
  if (greekEnd === greek.chapter) {
    const numbers = passageNumbers(greek, '–');
    if (chapterEnd > chapter)
      return isWhole && chapter > 9 ? `${numbers}(${chapter}–${chapterEnd})` : numbers;
    if (isWhole) return chapter === 9 ? '9A' : pair(greek.chapter, chapter);
    return numbers.replace(/^\d+/, pair(greek.chapter, chapter));
  }
  const from = chapterEnd > chapter ? pair(greek.chapter, chapter) : greek.chapter;
  const to = isWhole && chapterEnd === 9 ? '9A' : pair(greekEnd, chapterEnd);
  return isWhole ? `${from}–${to}` : `${from}:${greek.verseStart}–${to}:${greek.verseEnd}`;
}

function pair(greek: number, hebrew: number): string {
  return greek === hebrew ? `${greek}` : `${greek}(${hebrew})`;
}
