import type { Skip, SkipReason } from '@notebook/formats';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Row, Section, Sheet } from '@/ui';

const pageSize = 100;

/** A row for each reason, which opens to name everything left out for it. */
export function LeftOut({ skips }: { skips: readonly Skip[] }): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<SkipReason | null>(null);
  const skipsFor = (wanted: SkipReason) => skips.filter(({ reason }) => reason === wanted);
  if (skips.length === 0) return null;
  return (
    <>
      <Section title={t('transfer.leftOut.title')}>
        {[...new Set(skips.map(({ reason }) => reason))].map((reason) => {
          const same = skipsFor(reason);
          return (
            <Row
              key={reason}
              chevron
              label={
                same.length === 1
                  ? same[0]!.name
                  : t('transfer.leftOut.items', { count: same.length })
              }
              detail={t(`transfer.reasons.${reason}`)}
              onPress={() => setOpened(reason)}
            />
          );
        })}
      </Section>
      {opened && <SkippedNames skips={skipsFor(opened)} onClose={() => setOpened(null)} />}
    </>
  );
}

function SkippedNames({ skips, onClose }: { skips: Skip[]; onClose(): void }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(pageSize);
  return (
    <Sheet title={t('transfer.leftOut.title')} onClose={onClose}>
      <Section title={t(`transfer.reasons.${skips[0]!.reason}`)}>
        {skips.slice(0, shown).map(({ name, detail }, index) => (
          <Row key={index} label={name} detail={detail} />
        ))}
      </Section>
      {skips.length > shown && (
        <Button
          variant="text"
          label={t('common.more')}
          onPress={() => setShown(shown + pageSize)}
        />
      )}
    </Sheet>
  );
}
