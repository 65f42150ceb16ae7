/**
 * Draws a picture again as a JPEG of a note's size, which leaves its place and date behind.
 * `source` is an address or the file itself, and `degrees` turn it clockwise. It rejects what the
 * device cannot read.
 */
export type EncodePicture = (source: string | Uint8Array, degrees?: number) => Promise<Uint8Array>;
