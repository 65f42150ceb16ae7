/** Two tags, or two speakers, with the same key are the same one. */
export function nameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
