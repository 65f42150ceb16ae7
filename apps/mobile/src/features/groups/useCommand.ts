import { isServerDown, RefusedError, UnreachableError } from '@notebook/client';
import { communityRefusals, type CommunityRefusal } from '@notebook/model';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';

export function describeProblem(error: unknown, t: TFunction): string {
  if (isServerDown(error)) return t('common.serverDown.tryLater');
  if (error instanceof UnreachableError) return t('groups.problems.offline');
  if (!(error instanceof RefusedError)) throw error;
  if (error.status === 401) return t('groups.problems.unauthorized');
  if (error.status === 429) return t('groups.problems.rate-limited');
  const known = error.code in communityRefusals;
  return t(`groups.problems.${known ? (error.code as CommunityRefusal) : 'other'}`, {
    word: error.word,
  });
}

export interface Command {
  busy: boolean;
  /** Why the last run failed, in the user's language. */
  problem: string | null;
  setProblem(problem: string | null): void;
  /** Ignored while another run is under way. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** For what needs the server. A control with no room for `problem` has it shown as a toast. */
export function useCommand(problems: 'inline' | 'toast' = 'inline'): Command {
  const { t } = useTranslation();
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function run(work: () => Promise<unknown>) {
    if (running.current) return;
    setBusy((running.current = true));
    setProblem(null);
    try {
      await work();
    } catch (error) {
      const message = describeProblem(error, t);
      if (problems === 'toast') toast({ message });
      else setProblem(message);
    } finally {
      setBusy((running.current = false));
    }
  }

  return { busy, problem, setProblem, run };
}
