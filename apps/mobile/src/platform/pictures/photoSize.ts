interface Size {
  width: number;
  height: number;
}

const longEdge = 2048;
const enoughBytes = 320_000;
/** Below the last, small print smears. */
const qualities = [0.8, 0.65, 0.5, 0.4];

/** A picture is never made larger. */
export function fitted({ width, height }: Size): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const side = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}

/** At the best quality that is small enough, or else at the lowest. */
export async function compress(
  save: (quality: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  let bytes!: Uint8Array;
  for (const quality of qualities) {
    bytes = await save(quality);
    if (bytes.length <= enoughBytes) break;
  }
  return bytes;
}
