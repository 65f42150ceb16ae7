import { scheduler } from '../time/scheduler';

/** A large file comes in parts, between which the screen can respond. */
export type FileContent = string | string[] | Uint8Array[] | AsyncIterable<Uint8Array>;

export async function eachPart(
  content: FileContent,
  write: (part: string | Uint8Array) => void,
): Promise<void> {
  if (typeof content === 'string') write(content);
  else if (Array.isArray(content)) await scheduler.each<string | Uint8Array>(content, write);
  else for await (const part of content) write(part);
}
