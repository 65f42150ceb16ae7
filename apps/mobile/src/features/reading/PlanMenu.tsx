import type { PlanReading } from '@notebook/client';
import { findBundledPlan, type Plan } from '@notebook/model';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { DatePicker } from '@/components/DatePicker';
import { goTo } from '@/components/navigation';
import { useLanguage } from '@/components/useLanguage';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { MenuButton } from '@/ui';
import { MarkUpToPicker } from './progress/MarkUpToPicker';

export function PlanMenu({ plan, reading }: { plan: Plan; reading?: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useWorkspace().reading;
  const offerUndo = useUndoToast();
  const [pickingDate, setPickingDate] = useState(false);
  const [pickingChapter, setPickingChapter] = useState(false);
  const group = reading?.group;

  const items = [
    reading &&
      !group && {
        label: t('reading.plan.startDate'),
        icon: Calendar,
        onPress: () => setPickingDate(true),
      },
    reading?.standing.next && {
      label: t('reading.plan.markUpTo'),
      icon: CheckCheck,
      onPress: () => setPickingChapter(true),
    },
    group && {
      label: t('reading.withGroup', { name: group.name }),
      detail: t('reading.plan.groupDetail'),
      icon: Users,
      onPress: () => goTo(`/groups/${group.id}?tab=plan`),
    },
    reading?.status === 'active' && {
      label: t('reading.plan.stop'),
      detail: t('reading.plan.stopDetail'),
      icon: Pause,
      onPress: () => offerUndo(t('reading.plan.stopped'), store.stop(plan.id)),
    },
    reading && {
      label: t('reading.plan.startAgain'),
      icon: RotateCcw,
      onPress: () => offerUndo(t('reading.plan.startedAgain'), store.startAgain(plan.id)),
    },
    !findBundledPlan(plan.id) &&
      !group && {
        label: t('reading.plan.delete'),
        icon: Trash,
        danger: true,
        onPress() {
          router.dismissTo('/reading');
          offerUndo(t('reading.plan.deleted'), store.library.remove(plan.id));
        },
      },
  ];
  return (
    <>
      {items.some(Boolean) && <MenuButton title={plan.title[language]} items={items} />}
      {pickingChapter && (
        <MarkUpToPicker planId={plan.id} onClose={() => setPickingChapter(false)} />
      )}
      {pickingDate && reading && (
        <DatePicker
          title={t('reading.plan.startDate')}
          value={reading.startedAt}
          onPick={(date) =>
            offerUndo(t('reading.plan.dateChanged'), store.setStartDate(plan.id, date))
          }
          onClose={() => setPickingDate(false)}
        />
      )}
    </>
  );
}
