import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text, useWide } from '@/ui';
import { FrontPage } from './front/FrontPage';

interface WelcomeProps {
  onStart(): void;
  onChoose(signingUp: boolean): void;
}

/** The first screen. It asks for nothing before the first note. */
export function Welcome({ onStart, onChoose }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <FrontPage>
      <View style={[styles.choices, !wide && styles.belowCover]}>
        <Button icon={PenLine} label={t('account.welcome.start')} onPress={onStart} />
        <Button
          variant="secondary"
          label={t('account.signIn.create')}
          onPress={() => onChoose(true)}
        />
        <Text variant="small" color="muted" center>
          {t('account.welcome.whyAccount')}
        </Text>
        <View style={styles.returning}>
          <Text variant="small" color="muted">
            {t('account.welcome.returning')}
          </Text>
          <Button
            variant="text"
            label={t('account.signIn.action')}
            onPress={() => onChoose(false)}
          />
        </View>
      </View>
    </FrontPage>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 12 },
  belowCover: { flexGrow: 1, justifyContent: 'center', paddingTop: 12 },
  returning: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
