import { parseMarkdown, type ReferenceReading } from '@notebook/model';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormattedBlock } from './FormattedBlock';

interface FormattedTextProps extends ReferenceReading {
  text: string;
  /** In points. */
  size?: number;
  /** Makes checklist items tappable. It is given the offset of the item's line. */
  onToggleItem?(position: number): void;
}

/** A long note is drawn in instalments, so that its first page shows at once. */
const blocksAtATime = 80;

/** A note's text as it is read: no markup, references and links tappable. */
export function FormattedText({
  text,
  language,
  dismissedReferences,
  size = 17,
  onToggleItem,
}: FormattedTextProps): ReactNode {
  const blocks = useMemo(
    () => parseMarkdown(text, { language, dismissedReferences }),
    [text, language, dismissedReferences],
  );
  const [drawn, setDrawn] = useState(blocksAtATime);
  useEffect(() => {
    if (drawn >= blocks.length) return;
    const timer = setTimeout(() => setDrawn(drawn + blocksAtATime), 16);
    return () => clearTimeout(timer);
  }, [drawn, blocks.length]);
  return (
    <View>
      {blocks.slice(0, drawn).map((block, index) => (
        <FormattedBlock key={index} block={block} size={size} onToggleItem={onToggleItem} />
      ))}
    </View>
  );
}
