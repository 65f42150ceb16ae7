import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text } from '@/ui';
import { FrontPage } from './front/FrontPage';

interface WelcomeProps {
  onStart(): void;
  onChoose(signingUp: boolean): void;
}

/** The first screen. It asks for nothing before the first note. */
export function Welcome({ onStart, onChoose }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FrontPage coverFills>
      <View style={styles.choices}>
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
  choices: { gap: 10, paddingTop: 4 },
  returning: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
