import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Merge from 'lucide-react-native/icons/merge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useExport } from '@/components/account/useExport';
import { useClient } from '@/components/client';
import { useInstalling } from '@/components/keeping';
import { goTo } from '@/components/navigation';
import { useSendOut } from '@/components/SendOut';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section } from '@/ui';
import { CrashLogRow } from './CrashLogRow';

export const DataSection = observer(function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { join } = useClient().session;
  const { exportMarkdown } = useSendOut();
  const exporting = useExport();
  return (
    <Section title={t('account.profile.data')}>
      {join?.work && (
        <Row chevron icon={Merge} label={t('account.join.later')} onPress={() => join.askAgain()} />
      )}
      <Row
        icon={Download}
        label={exporting.label}
        detail={t(exporting.busy ? 'account.export.preparing' : 'account.export.detail')}
        onPress={exporting.onPress}
      />
      <Row icon={FileText} label={t('transfer.exportAll')} onPress={() => exportMarkdown()} />
      <Row
        chevron
        icon={FolderInput}
        label={t('transfer.importNotes')}
        onPress={() => router.push('/import')}
      />
      <Row
        chevron
        icon={Trash}
        label={t('sync.trash.title')}
        onPress={() => router.push('/deleted')}
      />
    </Section>
  );
});

export const PrivacySection = observer(function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const { user } = useClient().session;
  const installing = useInstalling();
  return (
    <Section title={t('account.profile.about')}>
      {installing.start && (
        <Row icon={SquarePlus} label={t('keeping.offer.title')} onPress={installing.start} />
      )}
      <Row
        chevron
        icon={ShieldCheck}
        label={t('account.privacy.title')}
        onPress={() => router.push('/privacy')}
      />
      {user && (
        <Row
          chevron
          icon={HeartHandshake}
          label={t('groups.safety.title')}
          onPress={() => goTo('/groups/safety')}
        />
      )}
      <CrashLogRow />
      {installing.sheet}
    </Section>
  );
});
