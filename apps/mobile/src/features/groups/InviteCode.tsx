import { formatInviteCode } from '@notebook/model';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/components/useCopy';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text, textSize } from '@/ui';
import { useConfirmation } from './useConfirmation';
import { useSendText } from './useSendText';

interface InviteCodeProps {
  code: string;
  send: { label: string; text: string; variant: 'primary' | 'secondary' };
  copy: { label: string; text: string };
  renew(): Promise<void>;
}

/** A group's code or a person's, large enough to read aloud, with the ways to pass it on. */
export function InviteCode({ code, send, copy, renew }: InviteCodeProps): ReactNode {
  const { t } = useTranslation();
  const sendText = useSendText();
  const copyText = useCopy();
  const { confirm, confirmation } = useConfirmation();
  const askToRenew = () =>
    confirm({
      title: t('groups.invite.renewTitle'),
      message: t('groups.invite.renewWhy'),
      label: t('groups.invite.renew'),
      command: renew,
    });
  return (
    <View style={styles.block}>
      <Text selectable center style={styles.code}>
        {formatInviteCode(code)}
      </Text>
      <Button
        variant={send.variant}
        icon={Share}
        label={send.label}
        onPress={() => sendText(send.text)}
      />
      <View style={styles.others}>
        <Button variant="text" icon={Copy} label={copy.label} onPress={() => copyText(copy.text)} />
        <Button
          variant="text"
          icon={RefreshCw}
          label={t('groups.invite.renew')}
          onPress={askToRenew}
        />
      </View>
      {confirmation}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4 },
  code: { ...textSize(28, 36), fontWeight: '600', letterSpacing: 3, paddingBottom: 8 },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});
