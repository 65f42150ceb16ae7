import { lectionaryCalendars } from '@notebook/model';
import Church from 'lucide-react-native/icons/church';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useOnDemand } from '@/components/useOnDemand';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Loading, Menu, Row, Section } from '@/ui';
import { SundayCard, type SundayCardProps } from './SundayCard';

const loadLectionary = () => import('@notebook/model/lectionary');

/** One row until a country is chosen, and then that country's coming Sunday or solemnity. */
export const SundaySection = observer(function SundaySection(): ReactNode {
  const { t } = useTranslation();
  const { device, bibleLinks } = useWorkspace();
  const [choosing, setChoosing] = useState(false);
  const calendar = device.get('lectionaryCalendar');
  const choose = () => setChoosing(true);
  return (
    <>
      {calendar ? (
        <LoadedCard key={calendar} calendar={calendar} onChooseCalendar={choose} />
      ) : (
        <Section>
          <Row
            chevron
            icon={Church}
            label={t('sunday.title')}
            detail={t('sunday.offer')}
            onPress={choose}
          />
        </Section>
      )}
      {choosing && (
        <Menu
          title={t('sunday.calendar')}
          items={[...lectionaryCalendars, null].map((each) => ({
            label: each ? t(`sunday.countries.${each}`) : t('sunday.off'),
            selected: each === calendar,
            onPress() {
              device.set('lectionaryCalendar', each);
              if (each) bibleLinks.raiseBibleQuestion();
            },
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});

function LoadedCard(props: Omit<SundayCardProps, 'lectionary'>): ReactNode {
  const { t } = useTranslation();
  const { loaded, retry } = useOnDemand(loadLectionary);
  if (loaded === 'loading') return <Loading />;
  if (loaded !== 'failed') return <SundayCard {...props} lectionary={loaded} />;
  return (
    <Banner message={t('sunday.failed')} action={{ label: t('common.tryAgain'), onPress: retry }} />
  );
}
