import { caretAt, changesBetween, mapRange, type TextRange } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { cappedSize, mostGrowth, typography, useColors } from '@/ui';
import { useProseInput } from './useProseInput';

/** `text` is observable, so typing re-renders nothing around the field. */
export interface TextSource {
  readonly text: string;
  write(text: string): void;
}

interface TitleFieldProps {
  source: TextSource;
  label: string;
  autoFocus: boolean;
  onSubmit(): void;
  onBlur(): void;
}

/** One paragraph that wraps and grows. Enter goes on to the text. */
export const TitleField = observer(function TitleField({
  source,
  label,
  autoFocus,
  onSubmit,
  onBlur,
}: TitleFieldProps): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const { text } = source;
  const seen = useRef({ text, selection: caretAt(0) });

  useLayoutEffect(() => {
    const field = input.current!;
    fitHeight(field);
    if (text !== seen.current.text && field.isFocused()) {
      select(field, mapRange(seen.current.selection, changesBetween(seen.current.text, text)));
    }
    seen.current.text = text;
  }, [text]);

  return (
    <TextInput
      ref={input}
      value={text}
      {...useProseInput()}
      maxFontSizeMultiplier={mostGrowth.display}
      autoFocus={autoFocus}
      aria-label={label}
      placeholder={label}
      enterKeyHint="next"
      // Phones go by the first of these, and a browser by the second.
      submitBehavior="submit"
      blurOnSubmit
      onSubmitEditing={onSubmit}
      onChangeText={(typed) => source.write((seen.current.text = typed.replace(/[\r\n]/g, ' ')))}
      onSelectionChange={({ nativeEvent }) => (seen.current.selection = nativeEvent.selection)}
      onLayout={() => input.current && fitHeight(input.current)}
      onBlur={onBlur}
      style={[
        typography.display,
        cappedSize(typography.display, mostGrowth.display),
        styles.input,
        Platform.OS === 'web' && onWeb,
        { color: colors.ink },
      ]}
    />
  );
});

function textAreaOf(field: TextInput): HTMLTextAreaElement | null {
  return Platform.OS === 'web' ? (field as unknown as HTMLTextAreaElement) : null;
}

/** A native field grows with its text by itself, as does one in a browser with `field-sizing`. */
function fitHeight(field: TextInput) {
  const area = textAreaOf(field);
  if (!area || CSS.supports('field-sizing', 'content') || !area.offsetWidth) return;
  area.style.height = '0';
  area.style.height = `${area.scrollHeight}px`;
}

function select(field: TextInput, { start, end }: TextRange) {
  const area = textAreaOf(field);
  if (area) area.setSelectionRange(start, end);
  else field.setSelection(start, end);
}

const onWeb: object = { fieldSizing: 'content' };

const styles = StyleSheet.create({
  input: {
    paddingVertical: 3,
    paddingHorizontal: 0,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
