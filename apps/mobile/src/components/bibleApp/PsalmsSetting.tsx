import Hash from 'lucide-react-native/icons/hash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row } from '@/ui';
import { useWorkspace } from '../client';
import { PsalmsMenu } from './PsalmsMenu';

export const PsalmsSetting = observer(function PsalmsSetting(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        chevron
        icon={Hash}
        label={t('scripture.psalms.title')}
        detail={t(`scripture.psalms.${preferences.psalms}.label`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PsalmsMenu
          value={preferences.psalms}
          footer={t('scripture.psalms.oldNotes')}
          onChange={(psalmNumbering) => preferences.update({ psalmNumbering })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});
