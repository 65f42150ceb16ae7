import { parseMarkdown, type MarkdownBlock, type ReferenceReading } from '@notebook/model';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePainted } from '@/ui';
import { FormattedBlock } from './FormattedBlock';

interface FormattedTextProps extends ReferenceReading {
  text: string;
  /** In points. */
  size?: number;
  /** Makes checklist items tappable. It is given the offset of the item's line. */
  onToggleItem?(position: number): void;
}

/** A long note is drawn in instalments, so that its first page shows at once. */
const blocksAtATime = 60;

/** A note's text as it is read: no markup, references and links tappable. */
export function FormattedText({
  text,
  language,
  title,
  references,
  dismissedReferences,
  mainPassage,
  size = 17,
  onToggleItem,
}: FormattedTextProps): ReactNode {
  const instalments = useMemo(() => {
    const blocks = parseMarkdown(text, {
      language,
      title,
      references,
      dismissedReferences,
      mainPassage,
    });
    return Array.from({ length: Math.ceil(blocks.length / blocksAtATime) }, (_, index) =>
      blocks.slice(index * blocksAtATime, (index + 1) * blocksAtATime),
    );
  }, [text, language, title, references, dismissedReferences, mainPassage]);
  const [drawn, setDrawn] = useState(1);
  if (usePainted(`${drawn}`) && drawn < instalments.length) setDrawn(drawn + 1);
  return (
    <View>
      {instalments.slice(0, drawn).map((blocks, index) => (
        <Instalment key={index} blocks={blocks} size={size} onToggleItem={onToggleItem} />
      ))}
    </View>
  );
}

interface InstalmentProps extends Pick<FormattedTextProps, 'onToggleItem'> {
  blocks: MarkdownBlock[];
  size: number;
}

/** Compared by content, so that ticking one item redraws one instalment. */
const Instalment = memo(
  function Instalment({ blocks, ...props }: InstalmentProps): ReactNode {
    return (
      <View>
        {blocks.map((block, index) => (
          <FormattedBlock key={index} block={block} {...props} />
        ))}
      </View>
    );
  },
  (a, b) =>
    a.size === b.size &&
    a.onToggleItem === b.onToggleItem &&
    (a.blocks === b.blocks || JSON.stringify(a.blocks) === JSON.stringify(b.blocks)),
);
