import { normalizeIP } from '@fastify/rate-limit';
import { isIP } from 'node:net';

/** What limits count by: an IPv4 address or an IPv6 /64, since one device can use all of a /64. */
export function networkOf({ ip }: { ip: string }): string {
  return isIP(ip) ? normalizeIP(ip) : 'unknown';
}
