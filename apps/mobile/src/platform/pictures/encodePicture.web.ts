import type { EncodePicture } from '@notebook/client';
import { compress, fitted } from './photoSize';

/** Expo's manipulator resizes pixel by pixel in script, which stops the typing for seconds. */
export const encodePicture: EncodePicture = async (source, degrees = 0) => {
  const canvas = drawn(await decoded(source), degrees);
  try {
    return await compress(async (quality) => {
      const blob = await new Promise<Blob | null>((done) =>
        canvas.toBlob(done, 'image/jpeg', quality),
      );
      return new Uint8Array(await blob!.arrayBuffer());
    });
  } finally {
    // Safari allows a page only so much canvas, and frees it late.
    canvas.width = 0;
  }
};

async function decoded(source: string | Uint8Array): Promise<HTMLImageElement> {
  const isBytes = typeof source !== 'string';
  const image = new Image();
  image.src = isBytes ? URL.createObjectURL(new Blob([source as BlobPart])) : source;
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror })).finally(
    () => isBytes && URL.revokeObjectURL(image.src),
  );
  return image;
}

function drawn(image: HTMLImageElement, degrees: number): HTMLCanvasElement {
  const { width, height } = fitted(image);
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = degrees % 180 ? [height, width] : [width, height];
  const context = canvas.getContext('2d')!;
  // What is transparent would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  return canvas;
}
