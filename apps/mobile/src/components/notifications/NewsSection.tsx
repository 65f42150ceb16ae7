import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Section, SwitchRow } from '@/ui';
import { DeviceSwitch, SettingsProblem } from './NewsRows';
import { useNewsSettings, usePush } from './usePush';

/** Profile's section for notifications about groups and friends. */
export const NewsSection = observer(function NewsSection(): ReactNode {
  const { push, words } = usePush();
  if (!push.service) return null;
  return (
    <Section title={words.heading} footer={`${words.generic} ${words.perGroup}`}>
      <DeviceSwitch />
      {push.wantsNews && <FriendRequests />}
    </Section>
  );
});

const FriendRequests = observer(function FriendRequests(): ReactNode {
  const { words } = usePush();
  const settings = useNewsSettings();
  return (
    <>
      {settings.values && (
        <SwitchRow
          icon={UserRoundPlus}
          label={words.friendRequests}
          value={settings.values.friendRequests}
          onChange={(isWanted) => void settings.setFriendRequests(isWanted)}
        />
      )}
      <SettingsProblem settings={settings} />
    </>
  );
});
