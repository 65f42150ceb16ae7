import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): ReactNode {
  const { lifecycle } = useWorkspace().ports;
  // A browser drops the lock when a reference opens elsewhere. A new tag asks for it again.
  const [returns, setReturns] = useState(0);
  useEffect(
    () =>
      lifecycle.subscribe((event) => event === 'foreground' && setReturns((count) => count + 1)),
    [lifecycle],
  );
  // It may also refuse the lock, and then there is none to release.
  useKeepAwake(`${useId()}${returns}`, { suppressDeactivateWarnings: true });
  return null;
}
