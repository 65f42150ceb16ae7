import { findBook, parseReferenceKey } from '@notebook/model';
import { useMemo, type ReactNode } from 'react';
import { BookIndex } from './BookIndex';
import { BookPassages } from './BookPassages';
import { StillIndexing } from './StillIndexing';

/** A place that names no passage and no book, as from a broken link, shows the books. */
export function PassagesTab({ place }: { place: string }): ReactNode {
  const passage = useMemo(() => parseReferenceKey(place), [place]);
  const book = findBook(passage?.bookCode ?? place);
  return (
    <>
      {book ? <BookPassages key={book.code} book={book} passage={passage} /> : <BookIndex />}
      <StillIndexing />
    </>
  );
}
