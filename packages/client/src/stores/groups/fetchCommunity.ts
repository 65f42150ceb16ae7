import type { Community } from '@notebook/model';
import type { GroupService } from '../../ports';

type Remembered = Pick<Community, 'blocked'> & Partial<Pick<Community, 'asOf'>>;

/**
 * A restore loses the blocks made since its backup. They are put back before the new view
 * replaces the only one that lists them, and before anything by those people is shown.
 */
export async function fetchCommunity(
  service: GroupService,
  remembered: Remembered | null,
): Promise<Community> {
  const community = await service.community();
  const listed = new Set(community.blocked.map(({ id }) => id));
  const missing = remembered?.blocked.filter(({ id }) => !listed.has(id)) ?? [];
  // A server that gives no `asOf` is from before blocks could be put back.
  if (missing.length === 0 || !community.asOf) return community;
  for (const { id, displayName } of missing) {
    await service.restoreBlock(id, { displayName, seenAt: remembered?.asOf ?? null });
  }
  return service.community();
}
