import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section, SwitchRow } from '@/ui';
import { AlertTimeSheet, clockTime } from './AlertTimeSheet';
import { useClient, useWorkspace } from '../client';
import { useDateFormats } from '../dateFormats';
import { askToNotify, PushObstacle } from '../notifications';

/** Profile's section for the daily reading alert. */
export const AlertSetting = observer(function AlertSetting(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useDateFormats();
  const client = useClient();
  const { alerts } = useWorkspace();
  const [choosingTime, setChoosingTime] = useState(false);
  const { time, permission } = alerts;
  const on = time !== null;

  function turnOn() {
    void alerts.turnOn();
    // A browser cannot ring by itself, so the server sends the alert.
    if (!alerts.available) void askToNotify(client);
  }

  return (
    <>
      <Section title={t('reading.alert.heading')} footer={t('reading.alert.whileActive')}>
        <>
          <SwitchRow
            icon={Bell}
            label={t('reading.alert.switch')}
            value={on}
            onChange={(wanted) => (wanted ? turnOn() : alerts.turnOff())}
          />
          {on && !alerts.available && <PushObstacle />}
        </>
        {permission === 'denied' && (
          <Row
            icon={BellOff}
            label={t('reading.alert.denied')}
            danger={on}
            chevron
            onPress={() => alerts.openSettings()}
          />
        )}
        {/* The switch syncs, so it can be on where the system has never been asked. */}
        {on && permission === 'unasked' && (
          <Row
            icon={BellOff}
            label={t('reading.alert.unasked')}
            chevron
            onPress={() => alerts.askPermission()}
          />
        )}
        {on && alerts.failed && <Row icon={BellOff} danger label={t('reading.alert.failed')} />}
        {on && (
          <Row
            icon={Clock}
            label={t('reading.alert.time')}
            // Android delays an alarm unless the user grants a special permission.
            detail={t('reading.alert.around', { time: clockTime(time, locale) })}
            chevron
            onPress={() => setChoosingTime(true)}
          />
        )}
      </Section>
      {on && choosingTime && (
        <AlertTimeSheet
          time={time}
          onChange={(chosen) => alerts.setTime(chosen)}
          onClose={() => setChoosingTime(false)}
        />
      )}
    </>
  );
});
