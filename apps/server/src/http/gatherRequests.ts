import type { FastifyInstance } from 'fastify';
import { setImmediate as nextTurnOfLoop } from 'node:timers/promises';

/**
 * Holds a request until the others that have already arrived are read. They then take each step
 * together, while its code is in the processor's cache, so a busy server answers more.
 */
export function gatherRequests(api: FastifyInstance): void {
  let gathering: Promise<void> | null = null;
  api.addHook(
    'onRequest',
    () => (gathering ??= nextTurnOfLoop().then(() => void (gathering = null))),
  );
}
