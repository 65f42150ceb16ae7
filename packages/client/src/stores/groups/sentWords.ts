import { allPages, type ExportSource } from '@notebook/model';
import { ignoreServiceError, type GroupLink } from './GroupLink';

/** The user's replies and prayer requests. Absent without the server, which alone holds them all. */
export async function sentWords(
  link: GroupLink,
): Promise<Pick<ExportSource, 'replies' | 'prayers'>> {
  if (link.state !== 'online') return {};
  const words = await link
    .call(async (service) => ({
      replies: [await allPages((after) => service.ownReplies(after))],
      prayers: [await allPages((after) => service.ownPrayers(after))],
    }))
    .catch(ignoreServiceError);
  return words ?? {};
}
