import type { SharedSource } from '@notebook/client';
import {
  parseMarkdown,
  photoLinesIn,
  type MarkdownBlock,
  type ReferenceReading,
} from '@notebook/model';
import { memo, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePainted } from '@/ui';
import { PhotoBlock, PhotoViewer } from '../photos';
import { BlockOverride } from './BlockOverride';
import { DrawnBlocks } from './DrawnBlocks';
import { FormattedBlock } from './FormattedBlock';
import { ShownMatches } from './ShownMatches';

interface FormattedTextProps extends ReferenceReading {
  text: string;
  /** In points. */
  size?: number;
  /** Makes checklist items tappable. It is given the offset of the item's line. */
  onToggleItem?(position: number): void;
  /** For a group's note. */
  photosFrom?: SharedSource;
  /** In place of the viewer that only shows. It is given the photo's place among the others. */
  onOpenPhoto?(index: number): void;
}

/** A long note is drawn in instalments, so that its first page shows at once. */
const blocksAtATime = 60;

/** A note's text as it is read: no markup, references and links tappable. */
export function FormattedText({
  text,
  language,
  psalmNumbering,
  title,
  references,
  dismissedReferences,
  mainPassage,
  size = 17,
  onToggleItem,
  photosFrom,
  onOpenPhoto,
}: FormattedTextProps): ReactNode {
  const marked = useContext(ShownMatches)?.ranges;
  const instalments = useMemo(() => {
    const blocks = parseMarkdown(
      text,
      {
        language,
        psalmNumbering,
        title,
        references,
        dismissedReferences,
        mainPassage,
      },
      marked,
    );
    return Array.from({ length: Math.ceil(blocks.length / blocksAtATime) }, (_, index) =>
      blocks.slice(index * blocksAtATime, (index + 1) * blocksAtATime),
    );
  }, [text, language, psalmNumbering, title, references, dismissedReferences, mainPassage, marked]);
  const [drawn, setDrawn] = useState(1);
  if (usePainted(`${drawn}`) && drawn < instalments.length) setDrawn(drawn + 1);
  const [opened, setOpened] = useState<number | null>(null);
  const photos = useMemo(() => photoLinesIn(text), [text]);
  const starts = photos.map(({ start }) => start).join();
  const openPhoto = useCallback(
    (start: number) => (onOpenPhoto ?? setOpened)(starts.split(',').indexOf(`${start}`)),
    [onOpenPhoto, starts],
  );
  const shared = { size, onToggleItem, photosFrom, openPhoto };
  return (
    <View>
      {instalments.slice(0, drawn).map((blocks, index) => (
        <Instalment key={index} blocks={blocks} {...shared} />
      ))}
      {opened !== null && (
        <PhotoViewer
          photos={photos}
          first={opened}
          from={photosFrom}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}

interface InstalmentProps extends Pick<FormattedTextProps, 'onToggleItem' | 'photosFrom'> {
  blocks: MarkdownBlock[];
  size: number;
  openPhoto(start: number): void;
}

/** Compared by content, so that ticking one item redraws one instalment. */
const Instalment = memo(
  function Instalment({ blocks, photosFrom, openPhoto, ...props }: InstalmentProps): ReactNode {
    const drawn = useContext(DrawnBlocks);
    const override = useContext(BlockOverride);
    function register(start: number, view: View) {
      drawn?.set(start, view);
      return () => void drawn?.delete(start);
    }
    return (
      <View>
        {blocks.map(
          (block, index) =>
            override?.(block) ?? (
              <View key={index} ref={(view) => register(block.start, view!)}>
                {block.photo ? (
                  <PhotoBlock
                    photo={block.photo}
                    from={photosFrom}
                    onPress={() => openPhoto(block.start)}
                  />
                ) : (
                  <FormattedBlock block={block} {...props} />
                )}
              </View>
            ),
        )}
      </View>
    );
  },
  (a, b) =>
    a.size === b.size &&
    a.onToggleItem === b.onToggleItem &&
    a.openPhoto === b.openPhoto &&
    (a.blocks === b.blocks || JSON.stringify(a.blocks) === JSON.stringify(b.blocks)),
);
