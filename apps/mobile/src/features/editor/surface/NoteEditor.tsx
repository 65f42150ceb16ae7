'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { useBundledFonts } from '@/ui/theme/useBundledFonts';
import { useEffectEvent } from '@/ui/useEffectEvent';
import type { FromEditor, ToEditor } from './bridge/messages';
import { Editor } from './codemirror/Editor';

export interface NoteEditorHandle extends DOMImperativeFactory {
  receive(message: unknown): void;
}

/** They hold no text: props cross the bridge at every render, and a killed view restarts with its first. */
interface NoteEditorProps {
  ref: Ref<NoteEditorHandle>;
  send(message: FromEditor): unknown;
  dom: DOMProps;
}

/** In a browser this is drawn in place, and on a phone Expo puts it in a web view. */
export default function NoteEditor({ ref, send }: NoteEditorProps): ReactNode {
  const parent = useRef<HTMLDivElement>(null);
  const editor = useRef<Editor>(null);
  const report = useEffectEvent(send);
  useBundledFonts();
  useDOMImperativeHandle(
    ref,
    () => ({ receive: (message) => editor.current?.receive(message as ToEditor) }),
    [],
  );
  useEffect(() => {
    const started = (editor.current = new Editor(parent.current!, (message) => report(message)));
    report({ type: 'ready' });
    return () => started.destroy();
  }, []);
  return <div ref={parent} style={{ position: 'absolute', inset: 0 }} />;
}
