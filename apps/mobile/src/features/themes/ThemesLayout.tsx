import { useFocusEffect } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import { useCallback, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { SplitView } from '@/components/layout/SplitView';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui';
import { ThemesScreen } from './ThemesScreen';

export function ThemesLayout(): ReactNode {
  const { t } = useTranslation();
  const { themes } = useWorkspace();
  useFocusEffect(useCallback(() => void themes.refresh(), [themes]));
  return (
    <SplitView
      list={<ThemesScreen />}
      placeholder={
        <EmptyState
          icon={Library}
          title={t('themes.choose.title')}
          message={t('themes.choose.message')}
        />
      }
    />
  );
}
