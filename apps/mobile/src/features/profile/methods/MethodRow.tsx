import type { SignInMethod } from '@notebook/model';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProviderLogo } from '@/components/account/ProviderLogo';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Icon, Text } from '@/ui';

interface MethodRowProps {
  method: SignInMethod;
  linked: SignInMethod[];
  onLink(): void;
  onUnlink(): void;
}

/** Unlike in a `Row`, the button drops below the name when large text leaves no room beside it. */
export function MethodRow({ method, linked, onLink, onUnlink }: MethodRowProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`account.methods.${method}`);
  const isLinked = linked.includes(method);
  const action = isLinked ? 'unlink' : 'link';
  return (
    <View style={styles.row}>
      {method === 'password' ? (
        <Icon icon={Mail} size={20} color="muted" />
      ) : (
        <ProviderLogo provider={method} />
      )}
      <View style={styles.wrapping}>
        <View style={styles.words}>
          <Text>{name}</Text>
          <Text variant="caption" color="muted">
            {t(isLinked ? 'account.methods.linked' : 'account.methods.notLinked')}
          </Text>
        </View>
        <Button
          variant="text"
          label={t(`account.methods.${action}`)}
          aria-label={t(`account.methods.${action}Named`, { method: name })}
          disabled={isLinked && linked.length === 1}
          onPress={isLinked ? onUnlink : onLink}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16, paddingRight: 8 },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 8 },
});
