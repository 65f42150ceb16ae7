import type { ShownPhoto } from '@/components/photos';
import type { PhotoReport, WantedPhoto } from '../bridge/messages';

/** Goes on counting from one note to the next. */
let requests = 0;

/** The frames that are drawn. The editor can load no file, so it asks the app for their photos. */
export class PhotoFrames {
  private readonly ids = new Map<HTMLElement, string>();
  private wanted = new Map<string, WantedPhoto & { shown?: ShownPhoto }>();
  private isChanged = false;

  constructor(private readonly report: (report: PhotoReport) => void) {}

  add(id: string, frame: HTMLElement): void {
    this.ids.set(frame, id);
    fill(frame, this.wanted.get(id)?.shown);
    this.askSoon();
  }

  remove(frame: HTMLElement): void {
    this.ids.delete(frame);
    this.askSoon();
  }

  show(id: string, shown: ShownPhoto): void {
    const wanted = this.wanted.get(id);
    if (wanted) wanted.shown = shown;
    for (const [frame, its] of this.ids) if (its === id) fill(frame, shown);
  }

  open(index: number): void {
    this.report({ type: 'openPhoto', index });
  }

  /** Once the view is drawn, since it removes a frame and adds it again in one update. */
  private askSoon() {
    if (this.isChanged) return;
    this.isChanged = true;
    queueMicrotask(() => {
      this.isChanged = false;
      const entryOf = (id: string) => this.wanted.get(id) ?? { id, request: ++requests };
      this.wanted = new Map([...this.ids.values()].map((id) => [id, entryOf(id)]));
      const photos = [...this.wanted.values()].map(({ id, request }) => ({ id, request }));
      this.report({ type: 'wantPhotos', photos });
    });
  }
}

function fill(frame: HTMLElement, { uri, notice = '' }: ShownPhoto = {}) {
  const image = uri && Object.assign(new Image(), { decoding: 'async', alt: '', src: uri });
  frame.replaceChildren(image || notice);
}
