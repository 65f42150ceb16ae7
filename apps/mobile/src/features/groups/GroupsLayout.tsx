import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { SplitView } from '@/components/layout/SplitView';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui';
import { GroupsScreen } from './list/GroupsScreen';

export function GroupsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <SplitView
      list={<GroupsScreen />}
      placeholder={
        <EmptyState
          icon={Users}
          title={t('groups.list.choose')}
          message={t('groups.list.chooseWhy')}
        />
      }
    />
  );
}
