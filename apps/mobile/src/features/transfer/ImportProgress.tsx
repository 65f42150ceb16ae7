import { Observer, observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Card, Loading, ProgressBar, ScreenContent, Text } from '@/ui';

interface ImportProgressProps {
  step: 'reading' | 'saving' | 'undoing';
}

export const ImportProgress = observer(function ImportProgress({
  step,
}: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  const label = t(`transfer.working.${step}`);
  if (step === 'undoing') return <Loading label={label} />;
  return (
    <ScreenContent>
      <Card>
        <View style={styles.heading}>
          <Text role="status" aria-live="polite" variant="heading" style={styles.label}>
            {label}
          </Text>
          <Text aria-hidden variant="small" color="muted">
            <Observer>
              {() => <>{t('transfer.working.percent', { percent: importer.percent })}</>}
            </Observer>
          </Text>
        </View>
        <Observer>
          {() => <ProgressBar label={label} value={importer.percent} total={100} />}
        </Observer>
        <Button variant="secondary" label={t('common.cancel')} onPress={() => importer.cancel()} />
      </Card>
    </ScreenContent>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1 },
});
