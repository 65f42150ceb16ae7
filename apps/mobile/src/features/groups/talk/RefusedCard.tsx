import { RefusedError, type GroupStore, type RefusedWords } from '@notebook/client';
import { prayerLimits, replyLimits } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button } from '@/ui';
import { describeProblem } from '../useCommand';
import { useConfirmation } from '../useConfirmation';
import { Actions } from './Actions';
import { InView } from './InView';
import { useSavedToast } from './useSavedToast';
import { canSend, WordsField } from './WordsField';

interface RefusedCardProps {
  group: GroupStore;
  act: RefusedWords;
}

/** Words that the server turned down, perhaps long after they were written. */
export const RefusedCard = observer(function RefusedCard({
  group,
  act,
}: RefusedCardProps): ReactNode {
  const { t } = useTranslation();
  const { community } = useWorkspace();
  const saved = useSavedToast();
  const { confirm, confirmation } = useConfirmation();
  const { queue } = group;
  const box = { text: act.words.body, write: (text: string) => queue.reword(act, text) };
  const limit = ('shareId' in act ? replyLimits : prayerLimits).body;
  const reason = describeProblem(new RefusedError(act.refusal.status, act.refusal), t);
  const discarding = {
    title: t('study.refused.discardTitle'),
    message: t('study.refused.discardWhy'),
    label: t('study.refused.discard'),
    command: () => queue.discard(act),
  };
  return (
    <InView style={{ gap: 8 }}>
      <Banner
        tone="danger"
        message={`${t('study.refused.title')} ${reason}`}
        onDismiss={() => confirm(discarding)}
      />
      <WordsField box={box} limit={limit} label={t('groups.replies.unsent')} />
      <Actions>
        <Button
          variant="text"
          label={t('study.refused.keep')}
          onPress={() => saved(community.keepAsNote(group, act))}
        />
        <Button
          variant="secondary"
          label={t('study.refused.again')}
          disabled={!canSend(box, limit)}
          onPress={() => queue.sendAgain(act)}
        />
      </Actions>
      {confirmation}
    </InView>
  );
});
