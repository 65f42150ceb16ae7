import { chapterReference, referenceKey } from '@notebook/model';
import { memo, type ReactNode } from 'react';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { NumberCell, useColors } from '@/ui';
import { useSetPlace } from '../place';

/** Opacities of the reference colour, in hex. Ink keeps its contrast on the darkest. */
const shades = ['47', '54', '61', '6E'];

/** Undefined where nothing was written. */
export function shadeOf(total: number, most: number): string | undefined {
  return shades[Math.ceil((total / Math.max(most, shades.length)) * shades.length) - 1];
}

interface ChapterCellProps {
  bookCode: string;
  chapter: number;
  /** What was written on it, in words. */
  tally: string;
  shade: string | undefined;
  selected: boolean;
}

export const ChapterCell = memo(function ChapterCell({
  bookCode,
  chapter,
  shade,
  selected,
  tally,
}: ChapterCellProps): ReactNode {
  const colors = useColors();
  const setPlace = useSetPlace();
  const reference = chapterReference(bookCode, chapter);
  return (
    <NumberCell
      number={chapter}
      aria-label={`${useReferenceLabel()(reference)}, ${tally}`}
      selected={selected}
      tint={selected ? colors.reference : shade && colors.reference + shade}
      ink={selected ? 'surface' : shade ? 'ink' : 'muted'}
      onPress={() => setPlace(referenceKey(reference))}
    />
  );
});
