import type { Person, ReportSubject } from '@notebook/model';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { MenuButton, type MenuItem } from '@/ui';
import { useCommand } from '../useCommand';
import { useConfirmation, type Confirm } from '../useConfirmation';
import { ReportSheet } from './ReportSheet';

interface PersonMenuProps {
  person: Person;
  /** What of theirs the menu is about, when that can be reported. */
  subject?: ReportSubject;
  title?: string;
  label?: string;
  items?(confirm: Confirm): (MenuItem | false)[];
}

/** The menu beside a person, a note or a reply. Unless they are the user, it ends in Report and Block. */
export const PersonMenu = observer(function PersonMenu(props: PersonMenuProps): ReactNode {
  const { person, subject, items } = props;
  const { t } = useTranslation();
  const { community, communityCommands: commands, userId } = useWorkspace();
  const name = useNames().ofPerson(person);
  const { confirm, confirmation } = useConfirmation();
  const { run } = useCommand('toast');
  const [reporting, setReporting] = useState(false);

  const leads = community.groups.some((group) => group.isOwner);
  const block: MenuItem = {
    label: t('groups.safety.block', { name }),
    icon: Ban,
    danger: true,
    onPress: () =>
      confirm({
        title: t('groups.safety.blockTitle', { name }),
        message: [t('groups.safety.blockWhy'), ...(leads ? [t('study.blocked.where')] : [])].join(
          ' ',
        ),
        label: t('groups.safety.block', { name }),
        command: () => commands.setBlocked(person.id, true),
      }),
  };
  const unblock: MenuItem = {
    label: t('groups.safety.unblockName', { name }),
    icon: Ban,
    onPress: () => run(() => commands.setBlocked(person.id, false)),
  };
  const report = subject && {
    label: t(`groups.safety.reportOf.${subject.kind}`),
    icon: Flag,
    onPress: () => setReporting(true),
  };
  const safety = [report, community.isBlocked(person.id) ? unblock : block];

  return (
    <>
      <MenuButton
        title={props.title ?? name}
        label={props.label ?? t('groups.optionsFor', { name })}
        items={[...(items?.(confirm) ?? []), ...(person.id === userId ? [] : safety)]}
      />
      {confirmation}
      {reporting && subject && (
        <ReportSheet subject={subject} onClose={() => setReporting(false)} />
      )}
    </>
  );
});
