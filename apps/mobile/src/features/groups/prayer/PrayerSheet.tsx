import type { GroupStore } from '@notebook/client';
import { prayerLimits } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useNames, useRules } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Sheet, Text } from '@/ui';
import { canSend, WordsField } from '../talk/WordsField';

interface PrayerSheetProps {
  group: GroupStore;
  /** The request to add an update to. */
  prayerId?: string;
  onClose(): void;
}

/** Closing it keeps what was typed for the next time. */
export const PrayerSheet = observer(function PrayerSheet({
  group,
  prayerId,
  onClose,
}: PrayerSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = useNames().ofGroup(group.id);
  const { underRules, rulesDialog } = useRules();
  const box = prayerId ? group.prayers.updateBox(prayerId) : group.prayers.box;
  const hint = t(prayerId ? 'study.prayer.updateHint' : 'study.prayer.hint');

  function send() {
    void box.send();
    onClose();
  }

  const footer = (
    <Button
      label={t('study.post.action')}
      disabled={!canSend(box, prayerLimits.body)}
      onPress={() => underRules(send)}
    />
  );
  return (
    <Sheet
      title={t(prayerId ? 'study.prayer.addUpdate' : 'study.prayer.ask')}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        {t('study.post.goesTo', { name })}
      </Text>
      <WordsField roomy autoFocus box={box} limit={prayerLimits.body} label={hint} hint={hint} />
      {rulesDialog}
    </Sheet>
  );
});
