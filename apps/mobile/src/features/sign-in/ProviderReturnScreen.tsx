import type { ReturnedFlow } from '@notebook/client';
import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { problemWords } from '@/components/account/problemWords';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading, Screen } from '@/ui';
import { enterApp } from './enterApp';
import { LostWithProvider } from './LostWithProvider';

/** Where a provider's own page sends the user back to. */
export function ProviderReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { providers, account } = useClient().session;
  const { nonce, code, via } = useLocalSearchParams<{
    nonce?: string;
    code?: string;
    via?: string;
  }>();
  const [failure, setFailure] = useState<{ flow?: ReturnedFlow | null; error?: unknown } | null>(
    null,
  );

  useEffect(() => {
    let flow: ReturnedFlow | null;
    async function finish() {
      flow = await providers.takeWeb(nonce, via);
      if (!flow) return setFailure({});
      // Without a code the user backed out, which needs no message.
      if (code) await flow.finish(code);
      enterApp(flow.next);
    }
    finish().catch((error) => setFailure({ flow, error }));
  }, [providers, nonce, code, via]);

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
          {failure.flow?.intent === 'signIn' && (
            <LostWithProvider
              provider={failure.flow.provider}
              error={failure.error}
              next={failure.flow.next}
            />
          )}
          <Button
            variant={account?.standing === 'expired' ? 'text' : 'primary'}
            label={t('account.signIn.continue')}
            onPress={() => enterApp(failure.flow?.next)}
          />
        </EmptyState>
      ) : (
        <Loading label={t('account.signIn.finishing')} />
      )}
    </Screen>
  );
}
