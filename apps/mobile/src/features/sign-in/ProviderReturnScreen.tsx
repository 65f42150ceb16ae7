import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { problemWords } from '@/components/account/problemWords';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading, Screen } from '@/ui';
import { enterApp } from './enterApp';

/** Where a provider's own page sends the user back to. */
export function ProviderReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { providers } = useClient().session;
  const { nonce, code } = useLocalSearchParams<{ nonce?: string; code?: string }>();
  const [failure, setFailure] = useState<{ next?: string; error?: unknown } | null>(null);

  useEffect(() => {
    let next: string | undefined;
    async function finish() {
      const flow = await providers.takeWeb(nonce);
      if (!flow) return setFailure({});
      next = flow.next;
      // Without a code the user backed out, which needs no message.
      if (code) await flow.finish(code);
      enterApp(next);
    }
    finish().catch((error) => setFailure({ next, error }));
  }, [providers, nonce, code]);

  return (
    <Screen>
      {failure ? (
        <EmptyState
          icon={TriangleAlert}
          title={t('account.signIn.notFinished')}
          message={
            failure.error ? problemWords(failure.error, t) : t('account.signIn.notBegunHere')
          }
        >
          <Button label={t('account.signIn.continue')} onPress={() => enterApp(failure.next)} />
        </EmptyState>
      ) : (
        <Loading label={t('account.signIn.finishing')} />
      )}
    </Screen>
  );
}
