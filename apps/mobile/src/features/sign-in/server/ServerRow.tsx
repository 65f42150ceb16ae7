import { hostOf, isSameServer, readServerLink } from '@notebook/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, PromptDialog, Text } from '@/ui';
import { Lead } from '../front/FrontPage';

/** Says who is about to get the password, where there is a choice. */
export const ServerRow = observer(function ServerRow(): ReactNode {
  const { t } = useTranslation();
  const { ports, session } = useClient();
  const { url, ownUrl, servicesAt } = ports.server;
  const [asking, setAsking] = useState(false);
  // Kept for whoever comes back to mend a slip.
  const [typed, setTyped] = useState('');
  if (!servicesAt) return null;

  function propose(link: string) {
    const read = readServerLink(link);
    if (typeof read === 'string') return t(`servers.problems.${read}`);
    setTyped(link);
    if (!read.route && isSameServer(read.serverUrl, url)) return;
    router.push({ pathname: '/server', params: { link: read.serverUrl + (read.route ?? '') } });
  }

  function proposeOwn() {
    setAsking(false);
    router.push('/server');
  }

  return (
    <>
      {url ? (
        <View style={styles.row}>
          <View style={styles.words}>
            <Text variant="caption" color="muted">
              {t('servers.server')}
            </Text>
            <Text>{hostOf(url)}</Text>
          </View>
          {!session.account && (
            <Button
              variant="text"
              label={t('servers.change')}
              aria-label={t('servers.changeServer')}
              onPress={() => setAsking(true)}
            />
          )}
        </View>
      ) : (
        <>
          <Lead title={t('servers.which')} message={t('servers.noneYet')} />
          <Button label={t('servers.choose')} onPress={() => setAsking(true)} />
        </>
      )}
      {asking && (
        <PromptDialog
          title={t('servers.which')}
          field={{
            label: t('servers.address'),
            hint: t('servers.addressHint'),
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
            autoComplete: 'off',
          }}
          initialValue={typed}
          submitLabel={t('account.signIn.continue')}
          otherActions={
            ownUrl && !isSameServer(ownUrl, url)
              ? [{ label: t('servers.backTo', { host: hostOf(ownUrl) }), onPress: proposeOwn }]
              : []
          }
          onSubmit={propose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
