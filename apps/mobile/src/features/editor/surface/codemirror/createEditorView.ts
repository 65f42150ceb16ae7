import { history, undoDepth } from '@codemirror/commands';
import { Compartment, type Extension } from '@codemirror/state';
import { EditorView, placeholder, ViewPlugin } from '@codemirror/view';
import type { SurfaceProps, TextSource } from '../surfaceTypes';
import { bindSource } from './bindSource';
import { editingKeys } from './editingKeys';
import { markdownStyling, referenceReading } from './markdownStyling';
import { notebookTheme } from './notebookTheme';

type Settings = Pick<SurfaceProps, 'reading' | 'label' | 'placeholder'>;

export function createEditorView(
  parent: HTMLElement,
  source: TextSource,
  settings: Settings,
  onCanUndoChange: (canUndo: boolean) => void,
): { view: EditorView; configure(settings: Settings): void } {
  const changeable = new Compartment();
  const view = new EditorView({
    parent,
    doc: source.text,
    selection: { anchor: source.text.length },
    extensions: [
      bindSource(source),
      history(),
      editingKeys,
      markdownStyling,
      notebookTheme,
      keepCaretInSight,
      EditorView.lineWrapping,
      EditorView.cursorScrollMargin.of({ x: 0, y: 32 }),
      EditorView.updateListener.of(({ state, startState }) => {
        const canUndo = undoDepth(state) > 0;
        if (canUndo !== undoDepth(startState) > 0) onCanUndoChange(canUndo);
      }),
      changeable.of(extensionsFor(settings)),
    ],
  });

  function configure(next: Settings) {
    if (next === settings) return;
    settings = next;
    view.dispatch({ effects: changeable.reconfigure(extensionsFor(settings)) });
  }

  return { view, configure };
}

function extensionsFor(settings: Settings): Extension {
  return [
    referenceReading.of(settings.reading),
    placeholder(settings.placeholder),
    EditorView.contentAttributes.of({
      'aria-label': settings.label,
      lang: settings.reading.language,
      spellcheck: 'true',
      autocorrect: 'on',
      autocapitalize: 'sentences',
    }),
  ];
}

export function revealCaret(view: EditorView): void {
  view.dispatch({ scrollIntoView: true });
}

/** The keyboard or a notice takes its room from the page, perhaps just where the caret is. */
const keepCaretInSight = ViewPlugin.define((view) => {
  const page = view.dom.closest('[data-writing-page]')!;
  let height = 0;
  const observer = new ResizeObserver(() => {
    if (page.clientHeight < height && view.hasFocus) revealCaret(view);
    height = page.clientHeight;
  });
  observer.observe(page);
  return { destroy: () => observer.disconnect() };
});
