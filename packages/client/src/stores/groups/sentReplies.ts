import type { OwnReply } from '@notebook/model';
import { ignoreServiceError, type GroupLink } from './GroupLink';

/** The user's replies in pages. Undefined without the server, which alone holds them all. */
export async function sentReplies(link: GroupLink): Promise<OwnReply[][] | undefined> {
  if (link.state !== 'online') return undefined;
  const pages: OwnReply[][] = [];
  let after: string | null = null;
  do {
    const page = await link.call((service) => service.ownReplies(after)).catch(ignoreServiceError);
    if (!page) return undefined;
    pages.push(page.items);
    after = page.next;
  } while (after);
  return pages;
}
