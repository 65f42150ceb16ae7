import { useState, type ReactNode } from 'react';
import { problemWords, refusalCodeOf } from '@/components/account/problemWords';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Card, Text, useToast } from '@/ui';
import { InviteCodeField } from './InviteCodeField';

interface LostAccountCardProps {
  /** Another device has already made the account again. */
  remade: boolean;
  move(): Promise<void>;
}

/** The way on for a device whose account may be newer than the backup that the server went back to. */
export function LostAccountCard({ remade, move }: LostAccountCardProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { session } = useClient();
  const [problem, setProblem] = useState<string | null>(null);
  const [codeProblem, setCodeProblem] = useState<string | null>(null);
  const { busy, run } = useAccountAction((error) => {
    if (refusalCodeOf(error)?.startsWith('invite-')) return setCodeProblem(problemWords(error, t));
    const stillThere = refusalCodeOf(error) === 'email-in-use';
    setProblem(stillThere ? t('account.lost.stillThere') : problemWords(error, t));
  });

  async function onPress() {
    await move();
    // A provider's sheet may have been closed, or its page may be about to take over.
    if (session.account?.standing === 'valid') toast({ message: t('account.lost.done') });
  }

  if (problem) return <Banner tone="danger" message={problem} />;
  return (
    <Card role="status" style={{ maxWidth: 400 }}>
      <Text role="heading" variant="heading">
        {t(remade ? 'account.lost.remadeTitle' : 'account.lost.title')}
      </Text>
      <Text variant="small" color="muted">
        {t(remade ? 'account.lost.remade' : 'account.lost.message')}
      </Text>
      {!remade && <InviteCodeField error={codeProblem} onChangeText={() => setCodeProblem(null)} />}
      <Button
        variant={remade ? 'primary' : 'secondary'}
        label={t(remade ? 'account.lost.move' : 'account.lost.remake')}
        busy={busy}
        onPress={() => run(onPress)}
      />
    </Card>
  );
}
