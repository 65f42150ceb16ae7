import {
  Compartment,
  EditorState,
  StateEffect,
  Text,
  Transaction,
  type Extension,
} from '@codemirror/state';
import { EditorView, placeholder, type ViewUpdate } from '@codemirror/view';
import { insertWords } from '@notebook/model';
import { ChangeExchange } from '../bridge/ChangeExchange';
import type { EditorReport, EditorSettings, FromEditor, ToEditor } from '../bridge/messages';
import { clipboard } from './clipboard';
import { commands, editing } from './commands';
import { correctAtCaret } from './correctAtCaret';
import { editingKeys } from './editingKeys';
import { edits } from './edits';
import { find, finding } from './finding';
import { incomingPictures } from './incomingPictures';
import { link, linking, offerLink } from './linking';
import { notebookTheme, themeVariables } from './notebookTheme';
import { PhotoFrames } from './PhotoFrames';
import { photos } from './photos';
import { references } from './references';
import {
  createSource,
  receive,
  settings,
  shownDocument,
  source,
  sourceStep,
  toShown,
  toSource,
  withoutUndo,
} from './source';
import { statusOf } from './status';
import { styling } from './styling';

/** The reference at the caret is offered over the last line in sight. */
const roomBelowCaret = 44;
const compositionCheckMs = 50;

interface OpenNote {
  visit: number;
  exchange: ChangeExchange;
  waiting: ToEditor[];
  /** From the first focus until writing is done. A menu that takes the focus leaves the caret. */
  hasCaret?: boolean;
  lastStatus?: string;
}

const changeable = new Compartment();

/** There is nowhere for a key to go. */
const betweenNotes = [EditorView.editable.of(false), notebookTheme];

/** CodeMirror, behind the messages that cross the bridge. It shows one note after another. */
export class Editor {
  private readonly view: EditorView;
  private readonly resizes: ResizeObserver;
  private frames: PhotoFrames | undefined;
  private note: OpenNote | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly parent: HTMLElement,
    private readonly send: (message: FromEditor) => void,
  ) {
    const view = (this.view = new EditorView({ parent, extensions: betweenNotes }));
    // The keyboard or a notice takes its room from the text, perhaps just where the caret is.
    this.resizes = new ResizeObserver(
      () => view.hasFocus && view.dispatch({ scrollIntoView: true }),
    );
    this.resizes.observe(parent);
  }

  receive(message: ToEditor): void {
    const { view, note } = this;
    if (message.type === 'open') {
      this.parent.hidden = false;
      this.note = { visit: message.visit, exchange: new ChangeExchange('editor'), waiting: [] };
      this.show(createSource(message.text), message.settings);
      return;
    }
    if (message.visit !== note?.visit) return;
    switch (message.type) {
      case 'changes':
      case 'forgetUndo':
        note.waiting.push(message);
        return this.takeWaiting();
      case 'settings':
        return this.configure(message.settings);
      case 'command':
        if (!message.name.endsWith('Match')) view.focus();
        return void commands[message.name](view);
      case 'insert':
        return void editing((text, selection) => insertWords(text, selection, message.words))(view);
      case 'link':
        return void link(view, message.note);
      case 'offerLink':
        return view.dispatch({ effects: offerLink.of(message.offer) });
      case 'correct':
        return correctAtCaret(view, message.meant);
      case 'reveal':
        return this.reveal(message.position);
      case 'find':
        return find(view, message.sought);
      case 'photo':
        return this.frames?.show(message.id, message.shown);
      case 'focus':
        view.focus();
        return view.dispatch({ scrollIntoView: true });
      case 'blur':
        view.contentDOM.blur();
        note.hasCaret = false;
        return this.reportStatus();
      case 'close':
        // Losing the focus ends a composition, whose last change is sent before the note is left.
        view.contentDOM.blur();
        this.report({ type: 'closed' });
        this.note = null;
        // Otherwise CodeMirror lays out and measures the empty page while the list is coming back.
        this.parent.hidden = true;
        return this.replace(Text.empty, betweenNotes);
    }
  }

  destroy(): void {
    clearTimeout(this.retry);
    this.resizes.disconnect();
    this.view.destroy();
  }

  /**
   * A keyboard loses its place if the text moves under the word it is composing, so the draft's
   * changes wait for that word. CodeMirror has no event for its end.
   */
  private takeWaiting() {
    const { view, note } = this;
    clearTimeout(this.retry);
    if (!note) return;
    if (view.compositionStarted && view.hasFocus) {
      this.retry = setTimeout(() => this.takeWaiting(), compositionCheckMs);
      return;
    }
    for (const message of note.waiting.splice(0)) {
      const { state } = view;
      const isChange = message.type === 'changes';
      view.dispatch(
        isChange
          ? receive(state, note.exchange.receive(message), message.byWriter)
          : withoutUndo(state),
      );
    }
  }

  private show(markdown: EditorState, chosen: EditorSettings) {
    const { visit } = this.note!;
    const report = (said: EditorReport) => this.frames === frames && this.send({ ...said, visit });
    const frames: PhotoFrames = (this.frames = new PhotoFrames(report));
    // Nothing of the note before may linger in the state.
    if (this.view.state.field(source, false)) this.replace(Text.empty, betweenNotes);
    this.replace(shownDocument(markdown, chosen.showMarks), [
      source.init(() => markdown),
      changeable.of(extensionsFor(chosen)),
      [photos(frames), incomingPictures(report)],
      [edits, editingKeys, linking, clipboard, references, finding, styling, notebookTheme],
      EditorState.lineSeparator.of('\n'),
      EditorView.lineWrapping,
      EditorView.scrollMargins.of(() => ({ bottom: roomBelowCaret })),
      EditorView.updateListener.of((update) => this.onUpdate(update)),
    ]);
  }

  /** Not with `setState`, which would leave Android's keyboard with the old text. */
  private replace(doc: Text, extensions: Extension) {
    // Even a hidden editor is measured if it is asked to scroll.
    const toTop = this.note ? [EditorView.scrollIntoView(0, { y: 'end' })] : [];
    this.view.dispatch({
      changes: { from: 0, to: this.view.state.doc.length, insert: doc },
      selection: { anchor: doc.length },
      effects: [StateEffect.reconfigure.of(extensions), ...toTop],
      filter: false,
    });
  }

  private reveal(position: number) {
    const { state } = this.view;
    const shown = toShown(state, Math.min(position, state.field(source).doc.length));
    this.view.dispatch({ effects: EditorView.scrollIntoView(shown, { y: 'start' }) });
  }

  private configure(chosen: EditorSettings) {
    const { state } = this.view;
    if (chosen.showMarks !== state.facet(settings).showMarks)
      this.show(state.field(source), chosen);
    else this.view.dispatch({ effects: changeable.reconfigure(extensionsFor(chosen)) });
  }

  private onUpdate({ transactions, focusChanged, selectionSet, docChanged, state }: ViewUpdate) {
    for (const transaction of transactions) {
      const changes = transaction.annotation(sourceStep)?.changes;
      if (!changes || changes.empty || transaction.annotation(Transaction.remote)) continue;
      this.report({ type: 'changes', ...this.note!.exchange.send(changes) });
    }
    if (transactions.length > 0 || focusChanged) this.reportStatus();
    if (this.note?.hasCaret && (selectionSet || docChanged || focusChanged)) {
      this.report({ type: 'caret', position: toSource(state, state.selection.main.head) });
    }
  }

  private reportStatus() {
    const { note, view } = this;
    if (!note) return;
    note.hasCaret ||= view.hasFocus;
    const status = statusOf(view, note.hasCaret);
    const written = JSON.stringify(status);
    if (written === note.lastStatus) return;
    note.lastStatus = written;
    this.report({ type: 'status', status });
  }

  private report(report: EditorReport) {
    this.send({ ...report, visit: this.note!.visit });
  }
}

function extensionsFor(chosen: EditorSettings): Extension {
  return [
    settings.of(chosen),
    themeVariables(chosen),
    placeholder(chosen.placeholder),
    EditorView.contentAttributes.of({
      'aria-label': chosen.label,
      lang: chosen.reading.language,
      tabindex: '0',
      spellcheck: 'true',
      autocorrect: 'on',
      autocapitalize: 'sentences',
    }),
  ];
}
