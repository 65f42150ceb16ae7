/** Other marks in plain text are taken as its writer's Markdown, but `2*3*4` would read as 234. */
export function withTimesSigns(text: string): string {
  if (!text.includes('*')) return text;
  return text.replace(/https?:\S+|`[^`]*`|(?<=\d)\*(?=\(?\d)/g, (found) =>
    found === '*' ? '\\*' : found,
  );
}
