import { reaction } from 'mobx';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';
import { typography, useColors } from '@/ui';
import { NativeField, type FieldView } from './NativeField';
import { StyledLines } from './StyledLines';
import type { SurfaceProps } from './surfaceTypes';
import { useProseInput } from './useProseInput';

/** A native field lays out all its spans again on each keystroke, so a longer text stays plain. */
const longestStyled = 12_000;
const settleMs = 250;

export function TextSurface({
  ref,
  source,
  reading,
  label,
  placeholder,
  autoFocus,
  onFocusChange,
  onCanUndoChange,
}: SurfaceProps): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [view, setView] = useState<FieldView>(() => ({ text: source.text }));
  const [field] = useState(() => new NativeField(source, setView));

  useLayoutEffect(
    () =>
      reaction(
        () => source.text,
        (text) => field.receive(text),
        { fireImmediately: true },
      ),
    [source, field],
  );

  useEffect(() => {
    onCanUndoChange(field.canUndo);
    const { selection } = view;
    if (!selection) return;
    const placeCaret = () => input.current?.setSelection(selection.start, selection.end);
    placeCaret();
    // Android may run that command before it has the new text.
    const frame = requestAnimationFrame(placeCaret);
    const timer = setTimeout(() => field.settle(), settleMs);
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [view, field, onCanUndoChange]);

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    run(command) {
      input.current?.focus();
      field.run(command);
    },
    undo: () => field.undo(),
  }));

  return (
    <TextInput
      ref={input}
      {...useProseInput()}
      autoFocus={autoFocus}
      aria-label={label}
      placeholder={placeholder}
      onChangeText={(text) => field.typed(text, Date.now())}
      onSelectionChange={({ nativeEvent }) => field.select(nativeEvent.selection)}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Enter' && field.enterPressed()}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={[typography.writing, styles.input, { color: colors.ink }]}
    >
      <Text>
        {view.text.length > longestStyled ? (
          view.text
        ) : (
          <StyledLines text={view.text} reading={reading} />
        )}
      </Text>
    </TextInput>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    paddingTop: 14,
    paddingBottom: 96,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
  },
});
