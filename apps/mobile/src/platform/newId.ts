import { getRandomValues } from './randomValues';

// `randomUUID` is missing on plain HTTP.
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(12)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
