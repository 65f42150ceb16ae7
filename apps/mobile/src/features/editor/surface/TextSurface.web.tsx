import { undo } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { useAppearance, useColors } from '@/ui';
import { createEditorView, revealCaret } from './codemirror/createEditorView';
import { runCommand } from './codemirror/editingKeys';
import { colorVariables } from './codemirror/notebookTheme';
import type { SurfaceProps } from './surfaceTypes';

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
  const host = useRef<HTMLDivElement>(null);
  const editor = useRef<ReturnType<typeof createEditorView>>(null);
  const settings = useMemo(() => ({ reading, label, placeholder }), [reading, label, placeholder]);
  const create = useEffectEvent(() => {
    const created = createEditorView(host.current!, source, settings, onCanUndoChange);
    if (autoFocus) created.view.focus();
    return created;
  });

  useLayoutEffect(() => {
    const { view } = (editor.current = create());
    return () => view.destroy();
  }, []);

  useLayoutEffect(() => editor.current!.configure(settings), [settings]);

  useImperativeHandle(ref, () => {
    function focused(): EditorView {
      const { view } = editor.current!;
      view.focus();
      return view;
    }
    return {
      focus: () => revealCaret(focused()),
      run: (command) => runCommand(focused(), command),
      undo: () => undo(focused()),
    };
  });

  return (
    <div
      ref={host}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={{
        display: 'grid',
        gridTemplateColumns: '100%',
        flexGrow: 1,
        colorScheme: useAppearance(),
        ...colorVariables(useColors()),
      }}
    />
  );
}
