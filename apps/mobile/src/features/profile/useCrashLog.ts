import { CrashLog } from '@notebook/client';
import { useMemo } from 'react';
import { useClient } from '@/components/client';

export function useCrashLog(): CrashLog {
  const { ports } = useClient();
  return useMemo(() => new CrashLog(ports), [ports]);
}
