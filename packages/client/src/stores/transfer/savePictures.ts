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
  const { pictureNames, lostPhotos } = plan;
  if (pictureNames.size + lostPhotos.size === 0) return plan;
  const lines = [...plan.notes, ...plan.versions].flatMap(({ body }) => photoLinesIn(body));
  const wanted = new Map(lines.map((line) => [line.id, line]));
  const saved = new Map<string, Photo>();
  const found = new Map<string, string>();

  async function takePicture(id: string, bytes: Uint8Array) {
    const lostId = found.has(id) ? undefined : lostPhotos.get(id);
    if (lostId && (await unlessUnreadable(photos.putBack(lostId, bytes)))) found.set(id, lostId);
    const line = wanted.get(id);
    if (!line || !wanted.delete(id)) return;
    // Only our own export states a size. Its photos would lose a little with each encoding.
    const size = jpegSize(bytes);
    const isOurs = size?.width === line.width && size.height === line.height;
    const photo = await unlessUnreadable(isOurs ? photos.add(bytes) : photos.addPicture(bytes));
    if (photo) saved.set(id, photo);
  }

  const { readImport } = await import('@notebook/formats');
  await readImport(files, { ...options, takePicture });

  const unread: Skip[] = [];
  const withPhotos = <Text extends { title: string; body: string }>(note: Text): Text => ({
    ...note,
    body: replacePhotoLines(note.body, ({ id, caption }, line) => {
      const [photo, name] = [saved.get(id), pictureNames.get(id)];
      if (photo) return writePhotoLine(photo, caption);
      if (name === undefined) return line;
      unread.push({ name, reason: 'unreadable-picture', detail: note.title });
      return `[${caption || name}]`;
    }),
  });
  const [notes, versions] = [plan.notes.map(withPhotos), plan.versions.map(withPhotos)];
  const skipped = { ...plan.skipped, part: [...plan.skipped.part, ...unread] };
  return { ...plan, notes, versions, lostPhotos: found, skipped };
}

function unlessUnreadable(adding: Promise<Photo>): Promise<Photo | undefined> {
  return adding.catch((error) => {
    if (!(error instanceof PhotoError) || error.reason === 'device-full') throw error;
    return undefined;
  });
}
