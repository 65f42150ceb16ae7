import { fromBase64 } from '@exodus/bytes/base64.js';
import { textChecksum } from '../notes/fingerprint';
import { Unreadable } from '../Skip';
import type { Pictures } from './Pictures';

/** The photo line for a `data:` address. Undefined for any other address. */
export function inlinePicture(
  address: string,
  caption: string,
  pictures: Pictures,
): string | undefined {
  const [head, type] = /^data:(image\/(?!svg)[\w.+-]+);base64,/i.exec(address) ?? [];
  if (!head) return undefined;
  const key = textChecksum({ title: '', body: address });
  const read = () => decodeBase64(address.slice(head.length));
  return pictures.add({ key, name: caption || type!, caption }, read);
}

export function decodeBase64(text: string): Uint8Array {
  try {
    return fromBase64(text.replace(/\s+/g, ''));
  } catch {
    throw new Unreadable('damaged');
  }
}
