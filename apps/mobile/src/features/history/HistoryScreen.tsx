import { describeVersions, type DescribedVersion, type NoteVersion } from '@notebook/model';
import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { DetailHeader } from '@/components/layout/DetailHeader';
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
  const note = workspace.notebook.note(id);
  const { state, versions } = history;
  const obstacle = state === 'loading' || state === 'ready' ? null : state;
  const rows = useMemo(() => (note ? describeVersions(versions, note) : []), [versions, note]);
  const parent = `/notes/${id}`;

  function restore(version: NoteVersion) {
    history.restore(version);
    setShown(null);
    toast({ message: t('sync.history.restored') });
    goBack(parent);
  }

  function detailOf({ version, side, difference }: DescribedVersion): string {
    const reason = side
      ? t('sync.history.mergeSide', { side })
      : version.imported
        ? t('transfer.earlier.inHistory')
        : t(`sync.history.reasons.${version.gathers ? 'deletions' : version.reason}`);
    if (!difference) return reason;
    return `${reason}\n${t(`sync.history.${difference.kind}`, { words: difference.words })}`;
  }

  function content(): ReactNode {
    if (!note) {
      return workspace.notebook.isLoaded ? (
        <EmptyState icon={History} title={t('sync.history.gone')} />
      ) : (
        <Loading />
      );
    }
    if (rows.length === 0) {
      if (state === 'loading') return <Loading />;
      return (
        <EmptyState
          icon={History}
          title={t(obstacle ? 'sync.history.noneHere' : 'sync.history.empty')}
          message={t('sync.history.explanation')}
        />
      );
    }
    return (
      <Section title={note.title || t('common.untitled')} footer={t('sync.history.explanation')}>
        {rows.map((row) => (
          <Row
            key={row.version.id}
            chevron
            label={dates.moment(row.version.updatedAt)}
            detail={detailOf(row)}
            onPress={() => setShown(row.version)}
          />
        ))}
      </Section>
    );
  }

  return (
    <Screen>
      <DetailHeader title={t('sync.history.title')} parent={parent} />
      <ScreenContent>
        {obstacle && (
          <Banner
            icon={CloudOff}
            message={t(`sync.history.obstacles.${obstacle}`)}
            action={
              obstacle === 'signed-out'
                ? undefined
                : { label: t('common.tryAgain'), onPress: () => void history.reload() }
            }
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
