import { randomBytes } from 'node:crypto';

const shape = /^([\w-]+)\/([\w-]+)\.([\da-f]{16})\.[\da-f]{8}\.jpg$/;

/** A key says whose file it is, so that the table can be made again from the store. */
export function newFileKey(ownerId: string, id: string, digest: string): string {
  return `${ownerId}/${id}.${digest}.${randomBytes(4).toString('hex')}.jpg`;
}

/** Undefined for a file that this server did not store. */
export function readFileKey(key: string) {
  const found = shape.exec(key);
  return found ? { ownerId: found[1]!, id: found[2]!, digest: found[3]! } : undefined;
}

/** Even the smallest file takes a block of the disk. */
export const leastCharge = 4096;

export function chargedSize(bytes: number): number {
  return Math.max(bytes, leastCharge);
}
