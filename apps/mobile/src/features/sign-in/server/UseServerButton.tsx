import { checkServer, chooseServer, isServerDown, UnreachableError } from '@notebook/client';
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { problemWords } from '@/components/account/problemWords';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button } from '@/ui';

/** The server hears nothing from this device until this is pressed. */
export function UseServerButton({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const [problem, setProblem] = useState<string | null>(null);
  const { busy, run } = useAccountAction((error) => setProblem(problemWords(error, t)));

  async function change() {
    setProblem(null);
    try {
      await checkServer(client.ports, url);
    } catch (error) {
      return setProblem(t(whyUnusable(error)));
    }
    // Cancelled while the server was slow to answer.
    if (!navigation.isFocused()) return;
    // The screens behind hold the last server's codes and typed passwords.
    navigation.dispatch((state) => ({
      type: 'RESET',
      payload: { ...state, index: 0, routes: state.routes.slice(-1) },
    }));
    await chooseServer(client, url);
  }

  return (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        label={t('servers.use')}
        busy={busy || client.session.hasLeftServer}
        onPress={() => run(change)}
      />
    </>
  );
}

function whyUnusable(error: unknown) {
  if (isServerDown(error)) return 'account.problems.serverDown';
  const isSilent = error instanceof UnreachableError && error.reason !== 'foreign-reply';
  return isSilent ? 'servers.problems.silent' : 'servers.problems.foreign';
}
