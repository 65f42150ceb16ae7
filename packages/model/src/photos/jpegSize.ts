const marker = { fill: 0xff, image: 0xd8, scan: 0xda };
/** Baseline, extended and progressive: the kinds that browsers and phones draw. */
const frameMarkers = [0xc0, 0xc1, 0xc2];

/** In pixels. Undefined unless the bytes start as a JPEG does, up to its picture's data. */
export function jpegSize(bytes: Uint8Array): { width: number; height: number } | undefined {
  if (bytes[0] !== marker.fill || bytes[1] !== marker.image) return undefined;
  const wordAt = (at: number) => ((bytes[at] ?? 0) << 8) | (bytes[at + 1] ?? 0);
  let size = { width: 0, height: 0 };
  for (let at = 2; bytes[at] === marker.fill;) {
    const kind = bytes[at + 1] ?? 0;
    if (kind === marker.scan) return size.width > 0 && size.height > 0 ? size : undefined;
    if (frameMarkers.includes(kind)) size = { width: wordAt(at + 7), height: wordAt(at + 5) };
    at += kind === marker.fill ? 1 : 2 + wordAt(at + 2);
  }
  return undefined;
}
