import type { Ports } from '@notebook/client';

/** The web app stays with the server that served it. */
export async function onChosenServer(ports: Ports): Promise<Ports> {
  return ports;
}
