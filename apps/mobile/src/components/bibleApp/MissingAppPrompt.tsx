import type { Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Dialog } from '@/ui';
import { useWorkspace } from '../client';
import { useReferenceLabel } from '../references/useReferenceLabel';
import { BibleAppSheet } from './BibleAppSheet';

/** Mounted once: it answers for every reference that no app opened. */
export const MissingAppPrompt = observer(function MissingAppPrompt(): ReactNode {
  const { missed } = useWorkspace().bibleLinks;
  return missed && <Prompt reference={missed.reference} />;
});

function Prompt({ reference }: { reference: Reference }): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  return (
    <Dialog
      title={t('scripture.missing.title')}
      message={t('scripture.missing.message', {
        passage: useReferenceLabel()(reference),
      })}
      actions={[
        { label: t('scripture.missing.web'), onPress: () => void bibleLinks.openMissedOnWeb() },
        { label: t('scripture.missing.choose'), onPress: () => setChoosing(true) },
      ]}
      onClose={() => bibleLinks.giveUp()}
    >
      {choosing && (
        <BibleAppSheet
          forThisDevice
          onChosen={() => {
            setChoosing(false);
            afterOverlayCloses(() => bibleLinks.retryMissed());
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Dialog>
  );
}
