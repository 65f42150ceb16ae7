import type { EncodePicture } from '@notebook/client';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { newId } from '../newId';
import { compress, fitted } from './photoSize';

export const encodePicture: EncodePicture = async (source, degrees = 0) => {
  if (typeof source === 'string') return encodeAt(source, degrees);
  const copy = new File(Paths.cache, newId());
  try {
    copy.write(source);
    return await encodeAt(copy.uri, degrees);
  } finally {
    if (copy.exists) copy.delete();
  }
};

/** Each step holds a whole bitmap, which is released at once rather than by the collector. */
async function encodeAt(uri: string, degrees: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const image = await context.resize(fitted(original)).rotate(degrees).renderAsync();
    held.push(image);
    return await compress(async (quality) => {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(saved.uri);
      return file.bytes().finally(() => file.delete());
    });
  } finally {
    held.forEach((each) => each.release());
  }
}
