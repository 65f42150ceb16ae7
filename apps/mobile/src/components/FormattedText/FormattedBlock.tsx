import { listMarker, type MarkdownBlock } from '@notebook/model';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, textSize, Touchable, touchTarget, useColors } from '@/ui';
import { FormattedRun } from './FormattedRun';
import { headingScale } from './headingScale';
import { useRevealing } from './ShownMatches';

interface FormattedBlockProps {
  block: MarkdownBlock;
  size: number;
  onToggleItem?(position: number): void;
}

export function FormattedBlock({ block, size, onToggleItem }: FormattedBlockProps): ReactNode {
  const colors = useColors();
  const { kind, checked, runs } = block;
  const view = useRevealing(runs);
  const frame = [
    { paddingLeft: block.depth * size * 1.25 + (block.quoted ? 14 : 0) },
    block.quoted && { borderLeftWidth: 3, borderColor: colors.line },
  ];
  if (kind === 'blank') return <View style={[frame, { height: size * 0.75 }]} />;
  if (kind === 'rule') {
    return <View style={{ height: 1, marginVertical: size, backgroundColor: colors.line }} />;
  }

  const heading = kind === 'heading';
  const lineHeight = Math.round(size * 1.65);
  // Beside very large text a heading grows less, or a long word would not fit a phone's line.
  const scale = heading ? 1 + (headingScale(block.level) - 1) * Math.min(1, (22 / size) ** 3) : 1;
  const type = textSize(Math.round(size * scale), Math.max(lineHeight, size * scale * 1.4));
  const marker = listMarker(block);
  const markerWidth = { minWidth: size * 1.5 };
  return (
    <View
      ref={view}
      style={[
        styles.block,
        frame,
        heading && { paddingTop: block.start > 0 ? size * 0.75 : 0, paddingBottom: 4 },
      ]}
    >
      {kind === 'task' ? (
        <View style={[markerWidth, styles.box, { height: lineHeight }]}>
          <Icon icon={checked ? SquareCheck : Square} size={size + 1} color="accent" />
          <Touchable
            role="checkbox"
            aria-label={runs.map((run) => run.text).join('') || marker}
            selected={checked}
            disabled={!onToggleItem}
            onPress={() => onToggleItem?.(block.start)}
            style={styles.boxTarget}
          />
        </View>
      ) : (
        marker !== '' && (
          <Text variant="writing" color="muted" style={[type, markerWidth, styles.marker]}>
            {marker}
          </Text>
        )
      )}
      <Text
        selectable
        variant="writing"
        color={checked || block.quoted ? 'muted' : 'ink'}
        {...(heading && { role: 'heading', 'aria-level': Math.min(6, block.level + 1) })}
        style={[type, styles.words]}
      >
        {runs.map((run, index) => (
          <FormattedRun key={index} run={run} heavy={heading} />
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  marker: { paddingRight: 4 },
  box: { justifyContent: 'center', paddingRight: 8 },
  boxTarget: { position: 'absolute', top: 0, bottom: 0, right: 0, minWidth: touchTarget },
  // Or a browser would widen the paragraph to its longest word, such as a link.
  words: { flex: 1, minWidth: 0 },
});
