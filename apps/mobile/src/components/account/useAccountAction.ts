import { useRef, useState } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';
import { problemWords } from './problemWords';

export interface AccountAction {
  busy: boolean;
  /** Does nothing while an earlier run lasts. */
  run(action: () => Promise<unknown>, doneMessage?: string): Promise<void>;
}

/** For work that takes a while and can fail. A failure is a toast, unless `onFailure` takes it. */
export function useAccountAction(onFailure?: (error: unknown) => void): AccountAction {
  const { t } = useTranslation();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(action: () => Promise<unknown>, doneMessage?: string) {
    if (running.current) return;
    setBusy((running.current = true));
    try {
      await action();
      if (doneMessage) toast({ message: doneMessage });
    } catch (error) {
      if (onFailure) onFailure(error);
      else toast({ message: problemWords(error, t) });
    } finally {
      setBusy((running.current = false));
    }
  }

  return { busy, run };
}
