import { standardKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap, runScopeHandlers, ViewPlugin } from '@codemirror/view';
import { breakLine, breakLinePlainly, deleteMarker, isListItem, lineShape } from '@notebook/model';
import { commands, editing, tick } from './commands';
import { settings, source } from './source';

const keys = keymap.of([
  { key: 'Enter', run: editing(breakLine), shift: editing(breakLinePlainly) },
  { key: 'Backspace', run: (view) => isAtMarker(view) && editing(deleteMarker)(view) },
  // Outside a list, and after Escape, Tab leaves the editor.
  { key: 'Tab', run: (view) => commands.indent(view) || isInList(view), shift: commands.outdent },
  { key: 'Mod-b', run: commands.bold },
  { key: 'Mod-i', run: commands.italic },
  { key: 'Mod-Shift-h', run: commands.highlight },
  { key: 'Mod-Enter', run: (view) => tick(view, view.state.selection.main.head) },
  { key: 'Mod-z', run: commands.undo, shift: commands.redo, preventDefault: true },
  { key: 'Ctrl-y', run: commands.redo, preventDefault: true },
  ...standardKeymap,
]);

const pointerAndMenus = EditorView.domEventHandlers({
  // The box is drawn in the line's margin, so that the text holds nothing a keyboard could trip on.
  mousedown({ clientX, clientY }, view) {
    const { from } = view.lineBlockAtHeight(clientY - view.documentTop);
    const start = view.coordsAtPos(from);
    if (!start || view.state.facet(settings).showMarks) return false;
    const reach = start.bottom - start.top;
    const isOnBox =
      clientX < start.left &&
      clientX > start.left - 2 * reach &&
      clientY < start.bottom + reach / 2;
    return isOnBox && tick(view, from);
  },
  // Shaking a phone, and the formatting in its selection menu.
  beforeinput({ inputType }, view) {
    const name = /^(?:history|format)(Undo|Redo|Bold|Italic)$/.exec(inputType)?.[1]?.toLowerCase();
    if (name) commands[name as 'undo' | 'redo' | 'bold' | 'italic'](view);
    return name !== undefined || inputType.startsWith('format');
  },
  // Moved words would lose their styles.
  dragstart: () => true,
});

/**
 * On Android CodeMirror holds Enter and Backspace back for a frame, in case a composition follows,
 * and loses them if the next key comes first. Outside a composition there is nothing to wait for.
 */
const promptKeysOnAndroid = ViewPlugin.define((view) => {
  function onKey(event: KeyboardEvent) {
    const isHeldBack = event.isTrusted && (event.key === 'Enter' || event.key === 'Backspace');
    if (!isHeldBack || view.compositionStarted || !runScopeHandlers(view, event, 'editor')) return;
    event.preventDefault();
    event.stopPropagation();
  }
  if (/Android/.test(navigator.userAgent)) view.dom.addEventListener('keydown', onKey, true);
  return { destroy: () => view.dom.removeEventListener('keydown', onKey, true) };
});

export const editingKeys: Extension = [keys, pointerAndMenus, promptKeysOnAndroid];

function isAtMarker({ state }: EditorView): boolean {
  const { head } = state.selection.main;
  return !state.facet(settings).showMarks && state.doc.lineAt(head).from === head;
}

function isInList({ state }: EditorView): boolean {
  const { number } = state.doc.lineAt(state.selection.main.from);
  return isListItem(lineShape(state.field(source).doc.line(number).text));
}
