import type { Photo } from '@notebook/model';

const tallest = 440;
/** Room for the words that say where a photo is. */
const narrowest = 176;

/** A photo's room in a note, which is known before its file is. */
export function photoBox({ width, height }: Photo): { maxWidth: number; aspectRatio: number } {
  const maxWidth = Math.max(narrowest, Math.min(width, (tallest * width) / height));
  return { maxWidth, aspectRatio: Math.min(Math.max(width / height, maxWidth / tallest), 4) };
}
