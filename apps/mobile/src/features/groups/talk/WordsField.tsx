import type { WordsBox } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Input, Text } from '@/ui';
import { FocusHandlers } from './InView';

type Box = Pick<WordsBox, 'text' | 'write'>;

interface WordsFieldProps {
  box: Box;
  limit: number;
  label: string;
  hint?: string;
  autoFocus?: boolean;
  /** It starts three lines tall. */
  roomy?: boolean;
}

const heights = { line: 42, roomy: 86, most: 130 };

export function canSend({ text }: Box, limit: number): boolean {
  return text.trim() !== '' && text.length <= limit;
}

/** Grows with its text. What passes the limit is kept, and said. */
export const WordsField = observer(function WordsField({
  box,
  limit,
  label,
  hint,
  autoFocus,
  roomy,
}: WordsFieldProps): ReactNode {
  const { t } = useTranslation();
  const focus = useContext(FocusHandlers);
  // A field that is removed reports no blur.
  useEffect(() => focus?.onBlur, [focus]);
  const [textHeight, setTextHeight] = useState(0);
  const { text } = box;
  const excess = text.length - limit;
  const wanted = Math.max(text === '' ? 0 : textHeight, roomy ? heights.roomy : heights.line);
  return (
    <View style={{ gap: 4 }}>
      {excess > 0 ? (
        <Text role="alert" variant="caption" color="danger">
          {t('common.tooLong', { count: excess })}
        </Text>
      ) : (
        text.length >= limit * 0.8 && (
          <Text variant="caption" color="muted">{`${text.length}/${limit}`}</Text>
        )
      )}
      <Input
        multiline
        // A browser's name for the lines to start with.
        {...{ rows: 1 }}
        {...focus}
        autoFocus={autoFocus}
        aria-label={label}
        placeholder={hint}
        invalid={excess > 0}
        value={text}
        onChangeText={(typed) => box.write(typed)}
        // A browser's text area does not grow by itself.
        onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
        style={{ minHeight: Math.min(wanted, heights.most), maxHeight: heights.most }}
      />
    </View>
  );
});
