import type { AccountStore } from '@notebook/client';
import { accountLimits, hostOf } from '@notebook/model';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { problemWords } from '@/components/account/problemWords';
import { useClient } from '@/components/client';
import { Avatar } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Card, Icon, PromptDialog, Text, Touchable } from '@/ui';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';

export const AccountCard = observer(function AccountCard({
  account,
}: {
  account: AccountStore;
}): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, emailVerified } = account.user;
  const { server } = useClient().ports;
  const [naming, setNaming] = useState(false);
  useEffect(() => {
    void account.refresh();
    void account.checkProof();
  }, [account]);

  const label = t('account.fields.name');
  const name = displayName || t('account.profile.noName');
  return (
    <Card>
      <Touchable
        accessibilityHint={t('common.rename')}
        onPress={() => setNaming(true)}
        style={styles.who}
      >
        <Avatar name={displayName} size={48} />
        <View style={styles.words}>
          <Text variant="heading" color={displayName ? 'ink' : 'accent'}>
            {name}
          </Text>
          {email !== null && (
            <Text variant="small" color="muted">
              {email}
            </Text>
          )}
          {server.servicesAt && server.url !== null && (
            <Text variant="small" color="muted">
              {`${t('servers.server')}: ${hostOf(server.url)}`}
            </Text>
          )}
        </View>
        <Icon icon={Pencil} size={18} color="muted" />
      </Touchable>
      {account.standing !== 'valid' ? (
        <Banner
          tone="accent"
          message={t(`account.${account.standing}.banner`)}
          action={{
            label: t(
              account.standing === 'gone'
                ? 'account.gone.choose'
                : account.standing === 'suspended'
                  ? 'account.suspended.more'
                  : 'account.signIn.action',
            ),
            onPress: () => router.push('/sign-in'),
          }}
        />
      ) : (
        email !== null &&
        !emailVerified && <ConfirmEmailBanner key={email} account={account} email={email} />
      )}
      {naming && (
        <PromptDialog
          title={label}
          message={t('account.fields.nameHint')}
          field={{ label, autoComplete: 'name', limit: accountLimits.displayName }}
          initialValue={displayName}
          submitLabel={t('common.save')}
          onSubmit={(text) => account.rename(text).catch((error) => problemWords(error, t))}
          onClose={() => setNaming(false)}
        />
      )}
    </Card>
  );
});

export function NoAccountCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.pitch}>
        <Text role="heading" variant="heading">
          {t('account.profile.noAccountTitle')}
        </Text>
        <Text variant="small" color="muted">
          {t('account.profile.noAccount')}
        </Text>
      </View>
      <View style={styles.pitch}>
        <Button
          label={t('account.signIn.create')}
          onPress={() => router.push('/sign-in?mode=sign-up')}
        />
        <Button
          variant="text"
          label={t('account.signIn.action')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  who: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
  pitch: { gap: 4 },
});
