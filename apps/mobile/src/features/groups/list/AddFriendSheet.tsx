import { formatInviteCode, readFriendAddress } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClient, useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Card, Text, useToast } from '@/ui';
import { CommandSheet } from '../CommandSheet';
import { InviteCode } from '../InviteCode';

export const AddFriendSheet = observer(function AddFriendSheet({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { session, ports } = useClient();
  const { user } = session;
  const { community, communityCommands: commands } = useWorkspace();
  const toast = useToast();
  const { friendCode: code, sendsMail } = community.overview!;
  const message = t('groups.friend.codeMessage', {
    code: formatInviteCode(code),
    link: ports.server.url,
  });

  async function ask(typed: string) {
    const address = readFriendAddress(typed)!;
    const { status } = await commands.askFriend(address);
    onClose();
    const mayNotArrive = status === 'pending' && 'email' in address && !sendsMail;
    if (mayNotArrive) toast({ message: t('groups.friend.noMail'), durationMs: 10_000 });
    else toast({ message: t(`groups.friend.${status}`) });
  }

  return (
    <CommandSheet
      title={t('groups.friend.add')}
      field={{
        label: t(sendsMail ? 'groups.friend.address' : 'groups.friend.theirCode'),
        hint: t(sendsMail ? 'groups.friend.addressHint' : 'groups.friend.noMail'),
        inputMode: sendsMail ? 'email' : 'text',
        autoCapitalize: 'none',
        autoCorrect: false,
        autoComplete: 'off',
      }}
      submitLabel={t('groups.friend.send')}
      check={(typed) => (readFriendAddress(typed) ? null : t('groups.friend.notAnAddress'))}
      command={ask}
      onClose={onClose}
    >
      <Card style={styles.card}>
        <Text role="heading" variant="chip" color="muted" center>
          {t('groups.friend.ownCode')}
        </Text>
        <InviteCode
          code={code}
          send={{ label: t('groups.friend.sendCode'), text: message, variant: 'secondary' }}
          copy={{ label: t('common.copy'), text: code }}
          renew={commands.renewFriendCode}
        />
      </Card>
      {sendsMail && user?.email && !user.emailVerified && (
        <Text variant="caption" color="muted">
          {t('groups.friend.unverified')}
        </Text>
      )}
    </CommandSheet>
  );
});

const styles = StyleSheet.create({ card: { marginTop: 8, gap: 4, paddingBottom: 4 } });
