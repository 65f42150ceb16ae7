import { observer } from 'mobx-react-lite';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet } from 'react-native';
import { Portal, PortalProvider } from 'react-native-teleport';
import { useWorkspace } from '@/components/client';
import { Cover, usePainted } from '@/ui';
import { SharedEditor } from './bridge/SharedEditor';
import NoteEditor, { type NoteEditorHandle } from './NoteEditor';
import { webViewProps } from './webViewProps';

type View = RefObject<NoteEditorHandle | null>;

const EditorContext = createContext<SharedEditor | null>(null);

export function useSharedEditor(): SharedEditor {
  return useContext(EditorContext)!;
}

/** Keeps one editor alive for every note opened inside it, so that opening one builds nothing. */
export function EditorHost({ children }: PropsWithChildren): ReactNode {
  const { notes } = useWorkspace();
  const view: View = useRef(null);
  const [editor] = useState(
    () =>
      new SharedEditor(
        (id) => notes.open(id),
        (message) => {
          // Android shows the keyboard only for a web view that has the app's own focus.
          if (message.type === 'focus') view.current?.requestFocus?.();
          view.current?.receive?.(message);
        },
      ),
  );
  useEffect(() => () => editor.stop(), [editor]);
  return (
    <PortalProvider>
      <EditorContext value={editor}>{children}</EditorContext>
      <MovingEditor editor={editor} view={view} />
    </PortalProvider>
  );
}

interface EditorProps {
  editor: SharedEditor;
  view: View;
}

/** Out of sight until a note wants it. It starts after the first screen has been drawn. */
const MovingEditor = observer(function MovingEditor({ editor, view }: EditorProps): ReactNode {
  const slot = editor.front;
  const [isWanted, setWanted] = useState(false);
  if ((usePainted() || slot) && !isWanted) setWanted(true);
  useLayoutEffect(() => editor.hold(slot), [editor, slot]);
  return (
    <Cover covered style={StyleSheet.absoluteFill}>
      <Portal hostName={slot?.name} style={filling}>
        {isWanted && <LivingEditor editor={editor} view={view} />}
      </Portal>
    </Cover>
  );
});

const LivingEditor = memo(function LivingEditor({ editor, view }: EditorProps): ReactNode {
  return <NoteEditor ref={view} send={(message) => editor.receive(message)} dom={webViewProps} />;
});

/** A plain object, because in a browser the portal takes it as CSS. */
export const filling = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  pointerEvents: 'auto',
} as const;
