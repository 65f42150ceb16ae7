import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { pushChannel } from '@/platform/push/pushChannel';
import { useKeeping } from '@/platform/storage/keeping';
import { opensOffline } from '@/platform/storage/offlineCopy';
import { Banner, useToast } from '@/ui';
import { GroupNewsSheet } from './GroupNewsSheet';
import { usePush } from './usePush';

/** Made once on each device, in a group, where the reason for it is plain. */
export const NewsOffer = observer(function NewsOffer({ groupId }: { groupId: string }): ReactNode {
  const { push, words } = usePush();
  const { homeScreen } = useKeeping();
  const toast = useToast();
  const [isExplaining, setExplaining] = useState(false);
  const decline = () => void push.chooseNews(false);

  async function accept() {
    await push.chooseNews(true);
    if (push.permission === 'granted' && push.standing === 'settled')
      toast({ message: words.turnedOn });
    else setExplaining(true);
  }

  if (isExplaining)
    return <GroupNewsSheet groupId={groupId} onClose={() => setExplaining(false)} />;
  if (push.wantsNews !== null || push.permission === 'denied' || !opensOffline) return null;
  if (!pushChannel) {
    return (
      homeScreen === 'can-add' && (
        <Banner icon={Bell} message={words.needsHomeScreen} onDismiss={decline} />
      )
    );
  }
  const action = { label: words.turnOn, onPress: accept };
  return <Banner icon={Bell} message={words.offer} action={action} onDismiss={decline} />;
});
