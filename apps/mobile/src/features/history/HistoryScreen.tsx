import type { NoteVersion } from '@notebook/model';
import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { DetailHeader } from '@/components/DetailHeader';
import { goBack } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, EmptyState, Loading, Row, Screen, ScreenContent, Section, useToast } from '@/ui';
import { VersionSheet } from './VersionSheet';

export const HistoryScreen = observer(function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const workspace = useWorkspace();
  const dates = useDateFormats();
  const toast = useToast();
  const history = useMemo(() => workspace.history.of(id), [workspace, id]);
  const [shown, setShown] = useState<NoteVersion | null>(null);
  const note = workspace.replica.get('notes', id);
  const parent = `/notes/${id}`;

  function restore(version: NoteVersion) {
    history.restore(version);
    setShown(null);
    toast({ message: t('sync.history.restored') });
    goBack(parent);
  }

  function content(): ReactNode {
    if (!note) {
      return workspace.replica.loaded ? (
        <EmptyState icon={History} title={t('sync.history.gone')} />
      ) : (
        <Loading />
      );
    }
    if (history.versions.length === 0) {
      if (history.state === 'loading') return <Loading />;
      return (
        <EmptyState
          icon={History}
          title={t('sync.history.empty')}
          message={t('sync.history.explanation')}
        />
      );
    }
    return (
      <Section title={note.title || t('common.untitled')} footer={t('sync.history.explanation')}>
        {history.versions.map((version) => (
          <Row
            key={version.id}
            chevron
            label={dates.moment(version.updatedAt)}
            detail={t(`sync.history.reasons.${version.reason}`)}
            onPress={() => setShown(version)}
          />
        ))}
      </Section>
    );
  }

  return (
    <Screen>
      <DetailHeader title={t('sync.history.title')} parent={parent} />
      <ScreenContent>
        {history.state === 'offline' && (
          <Banner
            icon={CloudOff}
            message={t('sync.history.offline')}
            action={{ label: t('common.tryAgain'), onPress: () => void history.reload() }}
          />
        )}
        {content()}
      </ScreenContent>
      {shown && note && (
        <VersionSheet
          version={shown}
          note={note}
          onRestore={() => restore(shown)}
          onClose={() => setShown(null)}
        />
      )}
    </Screen>
  );
});
