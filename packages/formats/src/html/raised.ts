const [level, high] = ['0123456789-–', '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁻'];

/** Superscript as plain text. A footnote's or a verse's number must not join the number beside it. */
export function raised(text: string): string {
  // Anything but a number, such as a passage set small, has to stay readable to search.
  if (!/^[\d\s,–-]+[a-z]?\s?$/.test(text)) return text;
  return text.replace(/[\d–-]/g, (sign) => high[level.indexOf(sign)]!);
}
