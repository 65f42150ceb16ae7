import type { ImportFile, ReadOptions, Skip } from '@notebook/formats';
import {
  jpegSize,
  photoLinesIn,
  replacePhotoLines,
  writePhotoLine,
  type Photo,
} from '@notebook/model';
import { PhotoError, type PhotoStore } from '../photos';
import type { ImportPlan } from './ImportPlan';

/**
 * Reads the files again for the plan's pictures, one at a time, and returns the plan with their
 * real lines. Rejects when the device is full.
 */
export async function savePictures<Plan extends ImportPlan>(
  plan: Plan,
  files: readonly ImportFile[],
  photos: PhotoStore,
  options: ReadOptions,
): Promise<Plan> {
  const { pictureNames } = plan;
  if (pictureNames.size === 0) return plan;
  const lines = plan.notes.flatMap(({ body }) => photoLinesIn(body));
  const wanted = new Map(lines.map((line) => [line.id, line]));
  const saved = new Map<string, Photo>();

  async function takePicture(id: string, bytes: Uint8Array) {
    const line = wanted.get(id);
    if (!line || !wanted.delete(id)) return;
    // Only our own export states a size. Its photos would lose a little with each encoding.
    const size = jpegSize(bytes);
    const isOurs = size?.width === line.width && size.height === line.height;
    try {
      saved.set(id, await (isOurs ? photos.add(bytes) : photos.addPicture(bytes)));
    } catch (error) {
      if (!(error instanceof PhotoError) || error.reason === 'device-full') throw error;
    }
  }

  const { readImport } = await import('@notebook/formats');
  await readImport(files, { ...options, takePicture });

  const unread: Skip[] = [];
  const notes = plan.notes.map((note) => ({
    ...note,
    body: replacePhotoLines(note.body, ({ id, caption }, line) => {
      const [photo, name] = [saved.get(id), pictureNames.get(id)];
      if (photo) return writePhotoLine(photo, caption);
      if (name === undefined) return line;
      unread.push({ name, reason: 'unreadable-picture', detail: note.title });
      return `[${caption || name}]`;
    }),
  }));
  return { ...plan, notes, skipped: { ...plan.skipped, part: [...plan.skipped.part, ...unread] } };
}
