import type { PlanReading } from '@notebook/client';
import { findBundledPlan, type Plan } from '@notebook/model';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { MenuButton } from '@/ui';

export function PlanMenu({ plan, reading }: { plan: Plan; reading?: PlanReading }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useWorkspace().reading;
  const offerUndo = useUndoToast();

  const items = [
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
    !findBundledPlan(plan.id) && {
      label: t('reading.plan.delete'),
      icon: Trash,
      danger: true,
      onPress() {
        router.dismissTo('/reading');
        offerUndo(t('reading.plan.deleted'), store.library.remove(plan.id));
      },
    },
  ];
  return items.some(Boolean) && <MenuButton title={plan.title[language]} items={items} />;
}
