import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProviderLogo } from '@/components/account/ProviderLogo';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useProviders } from '@/components/account/useProviders';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, Touchable, touchTarget, useColors } from '@/ui';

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
  return offered.map((provider) => (
    <Touchable
      key={provider}
      disabled={busy}
      onPress={() => run(() => start(provider, 'signIn', next))}
      style={[styles.button, { backgroundColor: surface, borderColor: line }]}
    >
      <ProviderLogo provider={provider} />
      <Text variant="label" center style={styles.label}>
        {t('account.signIn.continueWith', { provider: t(`account.methods.${provider}`) })}
      </Text>
    </Touchable>
  ));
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
