import { hostOf, isSameServer, readServerLink, type ServerLink } from '@notebook/model';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '@/components/client';
import { goBack, withListBehind } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, Text } from '@/ui';
import { FrontPage, Lead } from '../front/FrontPage';
import { UseServerButton } from './UseServerButton';

/** Every change of server is asked here. Without a `link`, it is back to the build's own. */
export function ServerScreen(): ReactNode {
  const { t } = useTranslation();
  const { url, ownUrl, servicesAt } = useClient().ports.server;
  const typed = useLocalSearchParams().link?.toString();
  const link = typed ? readServerLink(typed) : ownUrl && { serverUrl: ownUrl, route: null };
  if (!link || !servicesAt) return <Redirect href="/" />;
  if (typeof link === 'object' && isSameServer(link.serverUrl, url)) {
    const route = link.route ?? '/sign-in?mode=sign-in';
    return <Redirect href={route} {...withListBehind(route)} />;
  }
  return (
    <FrontPage compact onBack={() => goBack()}>
      {typeof link === 'object' ? (
        <ServerQuestion key={link.serverUrl} {...link} />
      ) : (
        <Lead title={t('servers.badLink')} message={t(`servers.problems.${link}`)} />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={() => goBack()} />
    </FrontPage>
  );
}

const ServerQuestion = observer(function ServerQuestion({
  serverUrl,
  route,
}: ServerLink): ReactNode {
  const { t } = useTranslation();
  const { session, ports } = useClient();
  const current = hostOf(ports.server.url ?? '');
  return (
    <>
      {session.account ? (
        <Lead title={t('servers.otherTitle')} message={t('servers.signedIn', { host: current })} />
      ) : (
        <Lead title={t('servers.question')} message={t('servers.trust')} />
      )}
      <Card>
        <Text variant="heading" center>
          {hostOf(serverUrl)}
        </Text>
      </Card>
      {session.account ? (
        <Button
          label={t('servers.openInBrowser')}
          onPress={() => ports.links.openInBrowser(serverUrl + (route ?? ''))}
        />
      ) : (
        <UseServerButton url={serverUrl} />
      )}
    </>
  );
});
