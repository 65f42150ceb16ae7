import { styleLine, type ReferenceReading } from '@notebook/model';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { headingScale, spanStyle } from '@/components/FormattedText';
import { textSize, useColors } from '@/ui';

/** The text as nested spans for a native field. Only a line that changed is parsed again. */
export function StyledLines({
  text,
  reading,
}: {
  text: string;
  reading: ReferenceReading;
}): ReactNode {
  const repeats = new Map<string, number>();
  return text.split('\n').map((line, index) => {
    // Keyed by content, so that a new line does not shift every line below it.
    const repeat = repeats.get(line) ?? 0;
    repeats.set(line, repeat + 1);
    return <Line key={`${repeat} ${line}`} line={line} first={index === 0} reading={reading} />;
  });
}

interface LineProps {
  line: string;
  first: boolean;
  reading: ReferenceReading;
}

const Line = memo(function Line({ line, first, reading }: LineProps): ReactNode {
  const colors = useColors();
  const { kind, level, quoted, checked, spans } = styleLine(line, reading);
  const heading = kind === 'heading';
  return (
    <>
      {!first && '\n'}
      <Text
        style={[
          heading && textSize(Math.round(17 * headingScale(level)), 32),
          (quoted || checked) && { color: colors.muted },
        ]}
      >
        {spans.map((span) => (
          <Text key={span.start} style={spanStyle(span, colors, heading)}>
            {line.slice(span.start, span.end)}
          </Text>
        ))}
      </Text>
    </>
  );
});
