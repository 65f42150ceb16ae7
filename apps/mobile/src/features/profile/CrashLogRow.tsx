import Bug from 'lucide-react-native/icons/bug';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Row, Sheet, Text } from '@/ui';
import { ShareCrashLogButton } from './ShareCrashLogButton';
import { useCrashLog } from './useCrashLog';

export function CrashLogRow(): ReactNode {
  const { t } = useTranslation();
  const crashLog = useCrashLog();
  const { run } = useAccountAction();
  const [crashes, setCrashes] = useState<string[]>([]);
  const [open, setOpen] = useState(false);
  useEffect(() => void crashLog.read().then(setCrashes, () => {}), [crashLog]);

  const count = crashes.length;
  const clear = () => run(() => crashLog.clear().then(() => setCrashes([])));
  const footer = (
    <>
      <ShareCrashLogButton />
      <Button variant="text" label={t('common.clear')} onPress={clear} />
    </>
  );
  return (
    <>
      <Row
        icon={Bug}
        label={t('account.crash.logs')}
        detail={count > 0 ? t('account.crash.count', { count }) : t('account.crash.none')}
        chevron={count > 0}
        onPress={count > 0 ? () => setOpen(true) : undefined}
      />
      {open && count > 0 && (
        <Sheet title={t('account.crash.logs')} footer={footer} onClose={() => setOpen(false)}>
          <Text color="muted">{t('account.crash.about')}</Text>
          {/* Focusable, so that a keyboard can scroll the sheet. */}
          <Text selectable variant="caption" {...{ tabIndex: 0 }}>
            {crashes.join('\n\n')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
