import type { Tally } from '@notebook/client';
import { chapterReference, referenceKey, referenceLabel } from '@notebook/model';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/components/useLanguage';
import { NumberCell, useColors } from '@/ui';
import { useSetPlace } from '../place';
import { describeTally } from './tally';

/** Opacities of the reference colour, in hex. Ink keeps its contrast on the darkest. */
const shades = ['26', '3B', '50', '66'];

/** Undefined where nothing was written. */
export function shadeOf(total: number, most: number): string | undefined {
  return shades[Math.ceil((total / Math.max(most, shades.length)) * shades.length) - 1];
}

interface ChapterCellProps extends Tally {
  bookCode: string;
  chapter: number;
  shade: string | undefined;
  selected: boolean;
}

export const ChapterCell = memo(function ChapterCell({
  bookCode,
  chapter,
  shade,
  selected,
  ...tally
}: ChapterCellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const setPlace = useSetPlace();
  const reference = chapterReference(bookCode, chapter);
  return (
    <NumberCell
      number={chapter}
      aria-label={`${referenceLabel(reference, useLanguage())}, ${describeTally(tally, t)}`}
      selected={selected}
      ground={selected ? colors.reference : shade && colors.reference + shade}
      ink={selected ? 'surface' : shade ? 'ink' : 'muted'}
      onPress={() => setPlace(referenceKey(reference))}
    />
  );
});
