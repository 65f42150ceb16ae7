/** Other marks in plain text are taken as its writer's Markdown, but `2*3*4` would read as 234. */
export function withTimesSigns(text: string): string {
  return text.includes('*') ? text.replace(/(\d)\*(?=\(?\d)/g, '$1\\*') : text;
}
