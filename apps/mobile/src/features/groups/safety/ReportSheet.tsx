import { cleanText, reportDetailsLimit, reportReasons } from '@notebook/model';
import type { Report, ReportSubject } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, Row, Section, Sheet, Text, TextField, useToast } from '@/ui';
import { useCommand } from '../useCommand';

interface ReportSheetProps {
  subject: ReportSubject;
  onClose(): void;
}

export function ReportSheet({ subject, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { communityCommands } = useWorkspace();
  const toast = useToast();
  const { busy, problem, run } = useCommand();
  const [reason, setReason] = useState<Report['reason'] | null>(null);
  const [details, setDetails] = useState('');

  async function send() {
    await communityCommands.report({ ...subject, reason: reason!, details: cleanText(details) });
    onClose();
    toast({ message: t('groups.safety.sent') });
  }

  const footer = (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        label={t('groups.safety.send')}
        disabled={reason === null || details.length > reportDetailsLimit}
        busy={busy}
        onPress={() => run(send)}
      />
    </>
  );

  return (
    <Sheet title={t(`groups.safety.reportOf.${subject.kind}`)} footer={footer} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('groups.safety.reportWhy')}
      </Text>
      <Section title={t('groups.safety.reason')}>
        {reportReasons.map((option) => (
          <Row
            key={option}
            label={t(`groups.safety.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Section>
      <TextField
        multiline
        label={t('groups.safety.details')}
        limit={reportDetailsLimit}
        value={details}
        onChangeText={setDetails}
      />
    </Sheet>
  );
}
