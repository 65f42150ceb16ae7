import type { Workspace } from '@notebook/client';
import {
  applyChange,
  caretAt,
  insertPhoto,
  photoLinesIn,
  removeLine,
  writePhotoLine,
} from '@notebook/model';
import type { TextChange } from '@notebook/model';
import { when } from 'mobx';
import { isDeviceFull, photoProblem } from '@/components/photos/photoProblem';
import type { PickedPicture } from '@/platform/pictures/pickPictures';
import type { OutsideEdit, Surface } from '../surface';

export type PhotoTrouble = ReturnType<typeof photoProblem> | 'photos.unreadable';

/** Adds and changes one note's photos. What it has begun goes on after the note is left. */
export class NotePhotos {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly workspace: Workspace,
    private readonly surface: Surface,
    private readonly say: (trouble: PhotoTrouble) => void,
  ) {}

  /** One by one, each at the caret once its file is safe. */
  async add(pictures: readonly PickedPicture[]): Promise<void> {
    const { photos } = this.workspace;
    const added = pictures.map((picture) =>
      this.inTurn(async () => {
        try {
          const line = writePhotoLine(await photos.addPicture(picture.source));
          await this.edit((text) => {
            const { changes, selection } = insertPhoto(
              text,
              this.surface.caret ?? text.length,
              line,
            );
            return { changes, caret: selection.end };
          });
        } catch (error) {
          this.say(isDeviceFull(error) ? 'photos.deviceFull' : 'photos.unreadable');
        }
        picture.release?.();
      }),
    );
    await Promise.all(added);
  }

  caption(index: number, caption: string): Promise<void> {
    return this.change((text) => {
      const photo = photoLinesIn(text)[index];
      return photo && { ...photo, text: writePhotoLine(photo, caption) };
    });
  }

  /** Files never change, so the line gets a new one, and History keeps the old. */
  rotate(index: number): Promise<void> {
    const { photos } = this.workspace;
    return this.inTurn(async () => {
      try {
        const { id } = await this.withBody((text) => photoLinesIn(text)[index]!);
        const turned = await photos.addPicture((await photos.read(id))!, 90);
        await this.change((text) => {
          const lines = photoLinesIn(text);
          // A merge may have moved it meanwhile.
          const photo = [lines[index], ...lines].find((line) => line?.id === id);
          return photo && { ...photo, text: writePhotoLine(turned, photo.caption) };
        });
      } catch (error) {
        this.say(photoProblem(error));
      }
    });
  }

  /** Resolves with the way to put it back. */
  async remove(index: number): Promise<() => Promise<void>> {
    let [line, start] = ['', 0];
    await this.change((text) => {
      const photo = photoLinesIn(text)[index];
      if (photo) [line, start] = [text.slice(photo.start, photo.end), photo.start];
      return photo && removeLine(text, photo);
    });
    return () =>
      this.change((text) => {
        if (start > text.length) return { ...caretAt(text.length), text: `\n${line}` };
        const lineStart = text.slice(0, start).lastIndexOf('\n') + 1;
        return { ...caretAt(lineStart), text: `${line}\n` };
      });
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.queue.then(work);
    this.queue = done.catch(() => {});
    return done;
  }

  private change(changeOf: (text: string) => TextChange | undefined) {
    return this.edit((text) => ({ changes: [changeOf(text) ?? []].flat() }));
  }

  private edit(editOf: (text: string) => OutsideEdit) {
    return this.withBody((text, setBody) => {
      const edit = editOf(text);
      if (!this.surface.edit(edit)) setBody(edit.changes.reduceRight(applyChange, text));
    });
  }

  /** Closing the draft stores it, so a photo's line waits for no timer. */
  private async withBody<T>(
    work: (text: string, setBody: (text: string) => void) => T,
  ): Promise<T> {
    const { notes } = this.workspace;
    const draft = notes.open(this.surface.noteId);
    try {
      await when(() => draft.state !== 'loading');
      // A note that is gone, or was never kept, leaves its photo to a new one.
      const isGone = draft.state === 'missing';
      return work(draft.body, (body) => (isGone ? notes.create({ body }) : draft.setBody(body)));
    } finally {
      draft.close();
    }
  }
}
