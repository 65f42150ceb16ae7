import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { useKeeping } from '@/platform/storage/keeping';
import { Sheet } from '@/ui';
import { useWorkspace } from '../client';
import { Steps } from './Steps';

interface Installing {
  /** Null where there is nothing to install. */
  start: (() => void) | null;
  sheet: ReactNode;
}

/** For someone with an account: the browser's own prompt, or the steps for Apple's, which have none. */
export function useInstalling(): Installing {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { homeScreen, install } = useKeeping();
  const [showsSteps, setShowsSteps] = useState(false);
  const start = homeScreen === 'can-add' ? () => setShowsSteps(true) : install;
  return {
    start: userId === null ? null : start,
    sheet: showsSteps && (
      <Sheet title={t('keeping.offer.title')} onClose={() => setShowsSteps(false)}>
        <Steps steps={[t('keeping.homeScreen.add'), t('keeping.offer.signIn')]} />
      </Sheet>
    ),
  };
}
