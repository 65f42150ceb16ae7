/** A JPEG's outline around filler, which nothing could draw. */
export function jpegOf(width = 2048, height = 1536, { size = 200, fill = 1 } = {}) {
  const word = (value: number) => [value >> 8, value & 0xff];
  const frame = [0xff, 0xc0, ...word(11), 8, ...word(height), ...word(width), 1, 1, 0x11, 0];
  const bytes = new Uint8Array(size).fill(fill);
  bytes.set([0xff, 0xd8, ...frame, 0xff, 0xda, ...word(8), 1, 1, 0, 0, 63, 0]);
  bytes.set([0xff, 0xd9], size - 2);
  return bytes;
}
