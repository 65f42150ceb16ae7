import { chaptersOf, labelCollections, labelIdsOf, type Note } from '@notebook/model';
import type { Searchable } from '../matching/Searchable';
import { everyMark, packSpans, wordsIn, type StoredSegment } from './segmentFormat';

/** Takes one note at a time, so that the work can be sliced. */
export class SegmentWriter {
  private readonly ids: string[] = [];
  private readonly editions: string[] = [];
  private readonly spans: string[] = [];
  private readonly marksByBook = new Map<string, string[]>();
  private readonly marksByLabel = new Map<string, string>();
  private readonly marksByWord = new Map<string, string>();

  add({ note, spans, references, text }: Searchable<Note>, edition: string): void {
    const { marksByBook, marksByLabel, marksByWord } = this;
    const mark = everyMark[this.ids.length]!;
    this.ids.push(note.id);
    this.editions.push(edition);
    this.spans.push(packSpans(spans));
    for (const reference of references) {
      const places = marksByBook.get(reference.bookCode) ?? [];
      marksByBook.set(reference.bookCode, places);
      for (const place of [0, ...chaptersOf(reference)]) {
        if (!places[place]?.endsWith(mark)) places[place] = (places[place] ?? '') + mark;
      }
    }
    for (const id of labelCollections.flatMap((kind) => labelIdsOf(note, kind))) {
      marksByLabel.set(id, (marksByLabel.get(id) ?? '') + mark);
    }
    new Set(wordsIn(text)).forEach((word) => {
      marksByWord.set(word, (marksByWord.get(word) ?? '') + mark);
    });
  }

  finish(): StoredSegment {
    const { ids, editions, spans } = this;
    const books = [...this.marksByBook].map(([code, places]) => [code, places.join(' ')]);
    const lines = [...this.marksByWord].map(([word, marks]) => `${word} ${marks}\n`);
    return {
      ids,
      editions,
      spans,
      books: Object.fromEntries(books),
      labels: [...this.marksByLabel],
      words: lines.join(''),
    };
  }
}
