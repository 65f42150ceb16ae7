import type { PromptStep } from '@notebook/client';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { observer } from 'mobx-react-lite';
import { type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { goTo } from '@/components/navigation';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useNotificationTaps } from '@/components/useNotificationTaps';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, announce, Dialog, type ButtonProps } from '@/ui';
import { NotesOnChapter } from './NotesOnChapter';

/** The part of Reading that is there on every screen: "Mark as read?", and taps on the alert. */
export const ReadingCompanion = observer(function ReadingCompanion(): ReactNode {
  const { alerts, readingPrompt } = useWorkspace();
  useNotificationTaps((open) => alerts.onTap(() => open('/reading')));
  const { step } = readingPrompt;
  return step && <PromptStepDialog step={step} />;
});

// One dialog for both steps: iOS cannot swap one modal for another in a single frame.
function PromptStepDialog({ step: { kind, reading, chapter } }: { step: PromptStep }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const referenceLabel = useReferenceLabel();
  const { readingPrompt, notes } = useWorkspace();
  const label = referenceLabel(chapter);
  const plan = reading.plan.title[language];
  const marked = t('reading.prompt.marked', { chapter: label });
  const close = () => readingPrompt.dismiss();

  if (kind === 'ask') {
    const markAsRead = () => {
      readingPrompt.markAsRead();
      announce(marked);
    };
    return (
      <Dialog
        title={t('reading.prompt.ask')}
        message={`${label} · ${plan}`}
        actions={[{ label: t('reading.prompt.yes'), onPress: markAsRead }]}
        closeLabel={t('reading.prompt.notYet')}
        onClose={close}
      />
    );
  }

  const next = reading.standing.next?.chapters[0];
  const actions: ButtonProps[] = [
    {
      label: t('reading.prompt.write'),
      icon: PenLine,
      onPress() {
        close();
        goTo(`/notes/${notes.create({ title: label, references: [chapter] })}`);
      },
    },
  ];
  if (next) {
    actions.push({
      label: t('reading.prompt.readNext', { chapter: referenceLabel(next) }),
      trailingIcon: ArrowUpRight,
      onPress() {
        close();
        afterOverlayCloses(() => void readingPrompt.continue(reading.plan.id));
      },
    });
  }
  return (
    <Dialog
      title={marked}
      message={next ? t('reading.prompt.offer') : t('reading.prompt.planFinished', { plan })}
      actions={actions}
      closeLabel={t('common.done')}
      onClose={close}
    >
      <NotesOnChapter chapter={chapter} onLeave={close} />
    </Dialog>
  );
}
