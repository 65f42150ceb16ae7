import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { afterPaint } from '@/ui';

/** The address that opens Profile with this change's dialog up. */
export function routeToChange(change: string): string {
  return `/profile?change=${change}`;
}

/** Which change's dialog is up. It outlives a visit to a provider's page, which reloads the app. */
export function useOpenChange<T extends string>(
  resumable: readonly T[],
): [T | null, (change: T | null) => void] {
  const { change } = useLocalSearchParams<{ change?: string }>();
  const resumed = resumable.find((known) => known === change) ?? null;
  const [open, setOpen] = useState<T | null>(null);
  useEffect(() => {
    if (!resumed) return;
    // Opened together with the panel, the dialog would count as the one beneath it.
    return afterPaint(() => {
      setOpen(resumed);
      router.setParams({ change: undefined });
    });
  }, [resumed]);
  return [open, setOpen];
}
