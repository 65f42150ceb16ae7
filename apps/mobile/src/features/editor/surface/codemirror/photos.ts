import { StateField, type EditorState, type Extension, type Range } from '@codemirror/state';
import { Decoration, EditorView, keymap, WidgetType, type DecorationSet } from '@codemirror/view';
import { caretAt, readPhotoLine, type PhotoLine } from '@notebook/model';
import { photoBox } from '@/components/photos/photoBox';
import { editing } from './commands';
import type { PhotoFrames } from './PhotoFrames';
import { settings, source } from './source';

/*
 * In the view a photo's line is empty, as a rule's is, and the photo is drawn before its one caret
 * position. So the caret, Backspace and undo can only treat it as a whole.
 */

class PhotoWidget extends WidgetType {
  constructor(
    private readonly photo: PhotoLine,
    private readonly frames: PhotoFrames,
  ) {
    super();
  }

  override get estimatedHeight(): number {
    const { maxWidth, aspectRatio } = photoBox(this.photo);
    return Math.min(maxWidth, window.innerWidth - 32) / aspectRatio;
  }

  override eq({ photo }: PhotoWidget): boolean {
    return photo.id === this.photo.id && photo.caption === this.photo.caption;
  }

  toDOM(view: EditorView): HTMLElement {
    const { id, caption } = this.photo;
    const { maxWidth, aspectRatio } = photoBox(this.photo);
    const figure = Object.assign(document.createElement('span'), { className: 'md-figure' });
    figure.style.maxWidth = `${maxWidth}px`;
    const frame = Object.assign(document.createElement('span'), {
      className: 'md-frame',
      role: 'img',
      ariaLabel: caption || view.state.facet(settings).photoLabel,
      // A tap opens the photo, and must not raise the keyboard.
      onmousedown: () => false,
      onclick: () => openAt(view, view.posAtDOM(figure), this.frames),
    });
    frame.style.aspectRatio = `${aspectRatio}`;
    figure.append(frame, caption);
    this.frames.add(id, frame);
    return figure;
  }

  override destroy(figure: HTMLElement): void {
    this.frames.remove(figure.firstElementChild as HTMLElement);
  }
}

/** CodeMirror draws only the lines near the screen, so only those photos are asked for. */
export function photos(frames: PhotoFrames): Extension {
  const widgets = StateField.define<DecorationSet>({
    // The note's text comes with the transaction that adds this field.
    create: () => Decoration.none,
    update: (old, { state, startState }) =>
      state.field(source).doc === startState.field(source, false)?.doc
        ? old
        : decorate(state, frames),
    // From a field, so that the room of those out of sight is reckoned with.
    provide: (field) => EditorView.decorations.from(field),
  });
  const keys = keymap.of([
    { key: 'ArrowUp', run: (view) => view.state.selection.main.head === 0 && openLineAbove(view) },
    { key: 'Alt-Enter', run: (view) => openAt(view, view.state.selection.main.head, frames) },
  ]);
  return [widgets, keys, tapAbove, theme];
}

function decorate(state: EditorState, frames: PhotoFrames): DecorationSet {
  const ranges: Range<Decoration>[] = [];
  let number = 0;
  for (const text of state.field(source).doc.iterLines()) {
    const photo = readPhotoLine(text);
    number++;
    if (!photo) continue;
    const widget = Decoration.widget({ widget: new PhotoWidget(photo, frames), side: -1 });
    ranges.push(widget.range(state.doc.line(number).from));
  }
  return Decoration.set(ranges);
}

function openAt({ state }: EditorView, position: number, frames: PhotoFrames): boolean {
  const { number } = state.doc.lineAt(position);
  const lines = [...state.field(source).doc.iterLines(1, number + 1)];
  if (!readPhotoLine(lines.at(-1)!)) return false;
  frames.open(lines.filter(readPhotoLine).length - 1);
  return true;
}

/** Words typed beside a photo go below it, so there would be no way to write above the first. */
function openLineAbove(view: EditorView): boolean {
  if (!readPhotoLine(view.state.field(source).doc.line(1).text)) return false;
  view.focus();
  return editing(() => ({ changes: [{ ...caretAt(0), text: '\n' }], selection: caretAt(0) }))(view);
}

const tapAbove = EditorView.domEventHandlers({
  mousedown({ clientY }, view) {
    const first = view.contentDOM.querySelector('.md-photo:first-child .md-figure');
    return first !== null && clientY < first.getBoundingClientRect().top && openLineAbove(view);
  },
});

const theme = EditorView.theme({
  '.cm-line.md-photo:first-child': { paddingTop: '1em' },
  '.md-figure': {
    display: 'inline-block',
    // The caret stands beside it.
    width: 'calc(100% - 4px)',
    margin: '0.2em 2px 0.2em 0',
    verticalAlign: 'bottom',
    color: 'var(--muted)',
    font: '0.82em / 1.4 system-ui, sans-serif',
  },
  '.md-frame': {
    position: 'relative',
    display: 'grid',
    placeItems: 'center',
    boxSizing: 'border-box',
    marginBottom: '4px',
    padding: '0 12px',
    borderRadius: '10px',
    overflow: 'hidden',
    background: 'var(--sunken)',
    textAlign: 'center',
    cursor: 'zoom-in',
  },
  '.md-frame img': {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    objectFit: 'contain',
    pointerEvents: 'none',
  },
});
