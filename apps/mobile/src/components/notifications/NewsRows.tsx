import type { NewsSettings } from '@notebook/client/push';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Row, SwitchRow } from '@/ui';
import { PushObstacle } from './PushObstacle';
import { usePush } from './usePush';

export const DeviceSwitch = observer(function DeviceSwitch(): ReactNode {
  const { push, words } = usePush();
  return (
    <>
      <SwitchRow
        icon={Bell}
        label={words.here}
        value={push.wantsNews === true}
        onChange={(isWanted) => void push.chooseNews(isWanted)}
      />
      {push.wantsNews && <PushObstacle />}
    </>
  );
});

export const SettingsProblem = observer(function SettingsProblem({
  settings,
}: {
  settings: NewsSettings;
}): ReactNode {
  const { words } = usePush();
  const { problem } = settings;
  return (
    problem && <Row icon={CloudOff} danger label={words[problem]} onPress={() => settings.load()} />
  );
});
