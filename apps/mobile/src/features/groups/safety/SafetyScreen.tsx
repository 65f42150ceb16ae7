import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { Avatar, RulesList, useCommunity, useNames } from '@/components/community';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Screen, ScreenContent, Section, Text } from '@/ui';
import { CommandButton } from '../CommandButton';

export const SafetyScreen = observer(function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const { overview } = useCommunity();
  const { communityCommands } = useWorkspace();
  const names = useNames();
  return (
    <Screen>
      <DetailHeader title={t('groups.safety.title')} parent="/groups" besideList />
      <ScreenContent tabIndex={0}>
        <Section title={t('groups.rules.title')}>
          <View style={{ padding: 16 }}>
            <RulesList />
          </View>
        </Section>
        {overview && (
          <>
            <Section title={t('groups.safety.blockedPeople')} footer={t('groups.safety.howTo')}>
              {overview.blocked.length === 0 && <Row label={t('groups.safety.nobodyBlocked')} />}
              {overview.blocked.map((person) => (
                <Row
                  key={person.id}
                  label={names.ofPerson(person)}
                  leading={<Avatar name={person.displayName} />}
                  trailing={
                    <CommandButton
                      variant="text"
                      label={t('groups.safety.unblock')}
                      aria-label={t('groups.safety.unblockName', { name: names.ofPerson(person) })}
                      command={() => communityCommands.setBlocked(person.id, false)}
                    />
                  }
                />
              ))}
            </Section>
            <Section title={t('groups.safety.contact')}>
              <Text selectable style={{ padding: 16 }}>
                {overview.contact ?? t('groups.safety.noContact')}
              </Text>
            </Section>
          </>
        )}
      </ScreenContent>
    </Screen>
  );
});
