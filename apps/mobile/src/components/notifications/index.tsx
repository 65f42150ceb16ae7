import type { Client } from '@notebook/client';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { hasPush } from '@/platform/push/hasPush';
import { useOnDemand } from '../useOnDemand';

// Only this file is in the first script.
const load = () => import('./parts');

function onDemand<Props extends object>(
  pick: (parts: Awaited<ReturnType<typeof load>>) => ComponentType<Props>,
): ComponentType<Props> {
  if (!hasPush) return () => null;
  return function OnDemand(props: Props): ReactNode {
    const { loaded } = useOnDemand(load);
    return typeof loaded === 'string' ? null : createElement(pick(loaded), props);
  };
}

export const PushCompanion = onDemand((parts) => parts.PushCompanion);
export const PushObstacle = onDemand((parts) => parts.PushObstacle);
export const NewsOffer = onDemand((parts) => parts.NewsOffer);
export const NewsSection = onDemand((parts) => parts.NewsSection);
export const GroupNewsSheet = onDemand((parts) => parts.GroupNewsSheet);

export async function askToNotify(client: Client): Promise<void> {
  await (await load()).pushOf(client).askPermission();
}
