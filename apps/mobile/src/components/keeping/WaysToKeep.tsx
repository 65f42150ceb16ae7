import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useKeeping } from '@/platform/storage/keeping';
import { Button, Text } from '@/ui';
import { useExport } from '../account/useExport';
import { Steps } from './Steps';

const homeScreenSteps = ['export', 'add', 'import'] as const;

interface WaysToKeepProps {
  /** There are no notes to carry yet. */
  isEmpty?: boolean;
  onLeave(): void;
}

/** An account, and the best way without one that this browser has. */
export function WaysToKeep({ isEmpty, onLeave }: WaysToKeepProps): ReactNode {
  const { t } = useTranslation();
  const { homeScreen, install } = useKeeping();
  const exporting = useExport();
  const homeScreenWay = isEmpty ? 'startThere' : 'homeScreen';
  const otherWay = homeScreen === 'can-add' ? homeScreenWay : install ? 'install' : 'copy';

  function createAccount() {
    onLeave();
    router.push('/sign-in?mode=sign-up');
  }

  return (
    <>
      <Text variant="small" color="muted">
        {t('keeping.why')}
      </Text>
      <Way name="account">
        <Button label={t('account.signIn.create')} onPress={createAccount} />
      </Way>
      <Way name={otherWay}>
        {otherWay === 'homeScreen' && (
          <Steps steps={homeScreenSteps.map((step) => t(`keeping.homeScreen.${step}`))} />
        )}
        {otherWay === 'install' ? (
          <Button variant="secondary" label={t('keeping.install.action')} onPress={install} />
        ) : (
          !isEmpty && <Button variant="secondary" {...exporting} />
        )}
      </Way>
    </>
  );
}

interface WayProps {
  name: 'account' | 'homeScreen' | 'startThere' | 'install' | 'copy';
  children: ReactNode;
}

function Way({ name, children }: WayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.way}>
      <Text role="heading" variant="heading">
        {t(`keeping.${name}.title`)}
      </Text>
      <Text variant="small">{t(`keeping.${name}.message`)}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ way: { gap: 8, paddingVertical: 4 } });
