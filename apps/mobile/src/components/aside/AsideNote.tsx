import { matchesIn, type Query } from '@notebook/client';
import type { Note } from '@notebook/model';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/ui';
import { useWorkspace } from '../client';
import { useDateFormats } from '../dateFormats';
import { FormattedText, OpenLinkedNote, ShownMatches } from '../FormattedText';

const roomAbove = 80;

/** A note to read and copy from. It opens at the match that it was found by. */
export function AsideNote({ note, query }: { note: Note; query?: Query }): ReactNode {
  const { aside } = useWorkspace();
  const dates = useDateFormats();
  const page = useRef<ScrollView>(null);
  const text = useRef<View>(null);
  const follow = useCallback((id: string) => aside.follow({ kind: 'note', id }), [aside]);
  const reveal = useCallback(
    (block: View, depth: number) =>
      block.measureLayout(text.current!, (_left, top, _width, height) =>
        page.current?.scrollTo({ y: top + depth * height - roomAbove, animated: false }),
      ),
    [],
  );
  const matches = useMemo(() => {
    const found = query && matchesIn(note, query);
    return found ? { ranges: found.ranges, current: Math.max(0, found.best), reveal } : null;
  }, [note, query, reveal]);
  return (
    <ScrollView ref={page} tabIndex={0}>
      <View ref={text} style={styles.page}>
        <Text variant="small" color="muted">
          {dates.full(note.studyDate)}
        </Text>
        <OpenLinkedNote value={follow}>
          <ShownMatches value={matches}>
            <FormattedText {...note} text={note.body} />
          </ShownMatches>
        </OpenLinkedNote>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: 16, paddingBottom: 16, gap: 8 } });
