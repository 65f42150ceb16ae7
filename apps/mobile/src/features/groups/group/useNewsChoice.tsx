import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { GroupNewsSheet } from '@/components/notifications';
import { useTranslation } from '@/i18n/useTranslation';
import { hasPush } from '@/platform/push/hasPush';
import type { MenuItem } from '@/ui';

/** "Notifications", for the menu of a group or a friend. */
export function useNewsChoice(groupId: string): { item: MenuItem | false; sheet: ReactNode } {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('groups.group.notifications');
  return {
    item: hasPush && { label, icon: Bell, onPress: () => setOpen(true) },
    sheet: isOpen && <GroupNewsSheet groupId={groupId} onClose={() => setOpen(false)} />,
  };
}
