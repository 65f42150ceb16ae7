import { strToU8, zipSync } from 'fflate';

// Apart from the readers, which Playwright cannot load.

export type Content = string | Uint8Array | object;

export function bytesOf(content: Content) {
  if (content instanceof Uint8Array) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function zipOf(files: Record<string, Content>, level: 0 | 6 = 6) {
  const entries = Object.entries(files).map(([path, content]) => [path, bytesOf(content)]);
  return zipSync(Object.fromEntries(entries), { level });
}
