import { customAppId } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Row, Section, Sheet, SwitchRow } from '@/ui';
import { useWorkspace } from '../client';
import { CustomLinkDialog } from './CustomLinkDialog';

interface BibleAppSheetProps {
  /** Starts with "Only on this device" on, as when the account's app is missing here. */
  forThisDevice?: boolean;
  onChosen(): void;
  onClose(): void;
}

export const BibleAppSheet = observer(function BibleAppSheet({
  forThisDevice,
  onChosen,
  onClose,
}: BibleAppSheetProps): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks, userId } = useWorkspace();
  const hasOtherDevices = userId !== null;
  const [thisDeviceOnly, setThisDeviceOnly] = useState(
    hasOtherDevices && (forThisDevice ?? bibleLinks.choiceIsForThisDevice),
  );
  const [editingTemplate, setEditingTemplate] = useState(false);
  useEffect(() => void bibleLinks.findInstalledApps(), [bibleLinks]);

  function choose(appId: string) {
    bibleLinks.choose(appId, { thisDeviceOnly });
    onChosen();
  }

  const rowsOf = (kind: 'app' | 'web') =>
    bibleLinks.offeredApps
      .filter((app) => app.kind === kind)
      .map(({ id, name }) => (
        <Row
          key={id}
          label={name}
          detail={bibleLinks.installedIds.includes(id) ? t('scripture.app.installed') : undefined}
          selected={id === bibleLinks.appId}
          onPress={() => choose(id)}
        />
      ));

  return (
    <Sheet tall title={t('scripture.app.title')} onClose={onClose}>
      {hasOtherDevices && (
        <Section>
          <SwitchRow
            label={t('scripture.app.thisDevice')}
            detail={t('scripture.app.thisDeviceDetail')}
            value={thisDeviceOnly}
            onChange={setThisDeviceOnly}
          />
        </Section>
      )}
      <Section title={t('scripture.app.apps')}>{rowsOf('app')}</Section>
      <Section title={t('scripture.app.readers')}>{rowsOf('web')}</Section>
      <Section>
        <Row
          label={t('scripture.custom.title')}
          detail={t('scripture.custom.detail')}
          selected={bibleLinks.appId === customAppId}
          onPress={() => setEditingTemplate(true)}
        />
      </Section>
      {editingTemplate && (
        <CustomLinkDialog
          onSaved={() => {
            setEditingTemplate(false);
            afterOverlayCloses(() => choose(customAppId));
          }}
          onClose={() => setEditingTemplate(false)}
        />
      )}
    </Sheet>
  );
});
