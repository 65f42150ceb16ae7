import type { TextRun } from '@notebook/model';
import { useContext, type KeyboardEvent, type ReactNode } from 'react';
import { Text } from 'react-native';
import { useColors, useSingleTap } from '@/ui';
import { useWorkspace } from '../client';
import { OpenLinkedNote } from './OpenLinkedNote';
import { ShownMatches } from './ShownMatches';
import { spanStyle } from './spanStyle';

export function FormattedRun({ run, heavy }: { run: TextRun; heavy: boolean }): ReactNode {
  const { bibleLinks, ports } = useWorkspace();
  const colors = useColors();
  const shown = useContext(ShownMatches);
  const openNote = useContext(OpenLinkedNote);
  const noteId = openNote ? run.noteId : undefined;
  const isCurrent = run.match !== undefined && run.match === shown?.current;
  const style = [
    spanStyle({ ...run, noteId }, colors, heavy),
    run.match !== undefined && { backgroundColor: colors.accentSoft },
    isCurrent && { backgroundColor: colors.accent, color: colors.onAccent },
  ];
  const { href, reference, text } = run;
  const press = useSingleTap(open);
  if (!href && !noteId && !reference) return <Text style={style}>{text}</Text>;

  function open() {
    if (href) void ports.links.open(href);
    else if (noteId) openNote!(noteId);
    else if (reference) void bibleLinks.open(reference);
  }
  // A browser turns Enter into a click only on an anchor.
  const keys = { onKeyDown: ({ key }: KeyboardEvent) => key === 'Enter' && open() };
  return (
    <Text role="link" onPress={press} {...keys} style={style}>
      {text}
    </Text>
  );
}
