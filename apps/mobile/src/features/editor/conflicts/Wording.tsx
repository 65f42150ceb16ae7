import { changesBetween } from '@notebook/model';
import type { ReactNode } from 'react';
import { fonts, Text, useColors } from '@/ui';

/** One form of a sentence. The words that the other form lacks stand out. */
export function Wording({ text, other }: { text: string; other: string }): ReactNode {
  const emphasis = { fontFamily: fonts.bold, backgroundColor: useColors().accentSoft };
  const isChanged = new Uint8Array(text.length);
  for (const { start, end } of changesBetween(`${text} `, `${other} `))
    isChanged.fill(1, start, end);
  return (
    <Text selectable variant="writing">
      {[...text.matchAll(/\S+|\s+/g)].map(({ 0: word, index }) =>
        word.trim() && isChanged.subarray(index, index + word.length).includes(1) ? (
          <Text key={index} variant="writing" style={emphasis}>
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </Text>
  );
}
