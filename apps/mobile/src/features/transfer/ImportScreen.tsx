import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Screen } from '@/ui';
import { ChooseFiles } from './ChooseFiles';
import { ImportDone } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

export const ImportScreen = observer(function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { importer } = useWorkspace();
  const { step, plan } = importer;
  useEffect(() => {
    void importer.enter();
    return () => importer.leave();
  }, [importer]);

  return (
    <Screen>
      <DetailHeader title={t('transfer.importNotes')} parent="/notes" />
      {step === 'choosing' && <ChooseFiles />}
      {(step === 'reading' || step === 'saving' || step === 'undoing') && (
        <ImportProgress step={step} />
      )}
      {(step === 'preview' || step === 'recounting') && plan && <ImportPreview plan={plan} />}
      {step === 'done' && plan && <ImportDone plan={plan} />}
    </Screen>
  );
});
