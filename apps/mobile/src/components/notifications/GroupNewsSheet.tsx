import { newsLevels } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, Sheet } from '@/ui';
import { DeviceSwitch, SettingsProblem } from './NewsRows';
import { useNewsSettings, usePush } from './usePush';

export interface GroupNewsSheetProps {
  groupId: string;
  onClose(): void;
}

export const GroupNewsSheet = observer(function GroupNewsSheet({
  groupId,
  onClose,
}: GroupNewsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { words } = usePush();
  const settings = useNewsSettings();
  return (
    <Sheet title={t('groups.group.notifications')} onClose={onClose}>
      <Section footer={words.generic}>
        <DeviceSwitch />
      </Section>
      <Section title={words.about}>
        {newsLevels.map((level) => (
          <Row
            key={level}
            label={words[level]}
            detail={words[`${level}Detail`]}
            selected={settings.levelOf(groupId) === level}
            onPress={() => settings.setLevel(groupId, level)}
          />
        ))}
        {settings.problem && <SettingsProblem settings={settings} />}
      </Section>
    </Sheet>
  );
});
