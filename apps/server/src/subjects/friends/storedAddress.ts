import { createHash } from 'node:crypto';

export function hashAddress(email: string): string {
  return createHash('sha256').update(email).digest('base64url');
}

/**
 * A request must stay when the account with its address is deleted, or its sender would learn
 * that there was one. So it never holds the address itself: only a hash, and a hint to list it by.
 */
export function storedAddress(email: string): { address_hash: string; address_hint: string } {
  const at = email.lastIndexOf('@');
  const name = [...email.slice(0, at)];
  const start = name.slice(0, Math.min(4, Math.ceil(name.length / 2))).join('');
  return { address_hash: hashAddress(email), address_hint: `${start}…${email.slice(at)}` };
}
