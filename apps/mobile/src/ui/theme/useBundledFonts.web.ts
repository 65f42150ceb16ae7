import { fontFiles } from './fontFiles';

for (const [family, address] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${address}")`);
  document.fonts.add(face);
  // Fetched while there is a signal. Without it the text is drawn in the next family.
  face.load().catch(() => {});
}

export function useBundledFonts(): boolean {
  return true;
}
