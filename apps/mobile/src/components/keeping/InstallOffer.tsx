import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';
import { useWorkspace } from '../client';
import { useInstalling } from './useInstalling';

/** Asks once, of someone who has just written here. Without an account, `KeepingNotice` does. */
export const InstallOffer = observer(function InstallOffer(): ReactNode {
  const { t } = useTranslation();
  const { notebook, device } = useWorkspace();
  const { start, sheet } = useInstalling();
  const [hasWorked, setWorked] = useState(false);
  useEffect(() => notebook.onWork((madeHere) => madeHere && setWorked(true)), [notebook]);
  const dismiss = () => device.set('installOfferSeen', true);
  return (
    <>
      {start && hasWorked && !device.get('installOfferSeen') && (
        <Banner
          message={t('keeping.offer.message')}
          action={{
            label: t('keeping.install.action'),
            onPress() {
              dismiss();
              start();
            },
          }}
          onDismiss={dismiss}
          style={styles.offer}
        />
      )}
      {sheet}
    </>
  );
});

const styles = StyleSheet.create({ offer: { marginHorizontal: 16, marginTop: 12 } });
