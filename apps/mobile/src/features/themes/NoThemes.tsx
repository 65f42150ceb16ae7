import Bookmark from 'lucide-react-native/icons/bookmark';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading } from '@/ui';

interface NoThemesProps {
  searching: boolean;
  onShowAll(): void;
}

const emptyIcons = { nonePublished: Library, noneFound: Search, noneSaved: Bookmark };

export const NoThemes = observer(function NoThemes({
  searching,
  onShowAll,
}: NoThemesProps): ReactNode {
  const { t } = useTranslation();
  const { themes } = useWorkspace();
  if (!themes.loaded) return <Loading />;
  const filtered = searching ? 'noneFound' : 'noneSaved';
  const reason = themes.all.length === 0 ? 'nonePublished' : filtered;
  return (
    <EmptyState
      icon={emptyIcons[reason]}
      title={t(`themes.${reason}.title`)}
      message={t(`themes.${reason}.message`)}
    >
      {reason === filtered && (
        <Button variant="secondary" label={t('themes.showAll')} onPress={onShowAll} />
      )}
    </EmptyState>
  );
});
