import { isSameServer } from '@notebook/model';
import { createPorts } from '@/platform/createPorts';

/**
 * The router drops a link's host, and would hand one server's reset token or invite code to
 * another. It asks this first, also before the client is open.
 */
export function routeForSystemLink({ path: link }: { path: string }): string | Promise<string> {
  if (!/^https:/i.test(link)) return link;
  const question = `/server?link=${encodeURIComponent(link)}`;
  return createPorts().then(
    ({ server }) => (isSameServer(link, server.url) ? link : question),
    () => question,
  );
}
