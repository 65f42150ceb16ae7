import { findBook, parseReferenceKey } from '@notebook/model';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/ui';
import { BookIndex } from './BookIndex';
import { BookPassages } from './BookPassages';
import { StillIndexing } from './StillIndexing';

/** A place that names no passage and no book, as from a broken link, shows the books. */
export const PassagesTab = memo(function PassagesTab({ place }: { place: string }): ReactNode {
  const passage = useMemo(() => parseReferenceKey(place), [place]);
  const book = findBook(passage?.bookCode ?? place);
  return (
    <>
      <View style={styles.pane}>
        <Cover covered={book !== undefined} style={StyleSheet.absoluteFill}>
          <BookIndex />
        </Cover>
        {book && <BookPassages key={book.code} book={book} passage={passage} />}
      </View>
      <StillIndexing />
    </>
  );
});

const styles = StyleSheet.create({ pane: { flex: 1 } });
