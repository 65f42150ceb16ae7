import type { IdentityProvider } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { problemWords } from '@/components/account/problemWords';
import { ProviderLogo } from '@/components/account/ProviderLogo';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useProviders } from '@/components/account/useProviders';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Text, Touchable, touchTarget, useColors } from '@/ui';
import { LostWithProvider } from './LostWithProvider';

/** They come after the form, which then does not move when the server's offer arrives. */
export const ProviderButtons = observer(function ProviderButtons({
  next,
}: {
  next: string;
}): ReactNode {
  const { t } = useTranslation();
  const { surface, line } = useColors();
  const { offered, start } = useProviders();
  const { busy, run } = useAccountAction();
  const [failure, setFailure] = useState<{ provider: IdentityProvider; error: unknown } | null>(
    null,
  );

  function signIn(provider: IdentityProvider) {
    setFailure(null);
    return start(provider, 'signIn', next).catch((error) => setFailure({ provider, error }));
  }

  const buttons = offered.map((provider) => (
    <Touchable
      key={provider}
      disabled={busy}
      onPress={() => run(() => signIn(provider))}
      style={[styles.button, { backgroundColor: surface, borderColor: line }]}
    >
      <ProviderLogo provider={provider} />
      <Text variant="label" center style={styles.label}>
        {t('account.signIn.continueWith', { provider: t(`account.methods.${provider}`) })}
      </Text>
    </Touchable>
  ));
  return (
    <>
      {buttons}
      {failure && <Banner tone="danger" message={problemWords(failure.error, t)} />}
      {failure && <LostWithProvider {...failure} next={next} />}
    </>
  );
});

export function OrRule(): ReactNode {
  const { t } = useTranslation();
  const rule = <View style={[styles.rule, { backgroundColor: useColors().line }]} />;
  return (
    <View aria-hidden style={styles.or}>
      {rule}
      <Text variant="caption" color="muted">
        {t('account.welcome.or')}
      </Text>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 12,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  label: { flexShrink: 1 },
  or: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rule: { flex: 1, height: 1 },
});
