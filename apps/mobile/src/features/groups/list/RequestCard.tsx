import type { Person } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Card, Text } from '@/ui';
import { CommandButton } from '../CommandButton';
import { PersonMenu } from '../safety/PersonMenu';
import { useOwnName } from '../useOwnName';

interface RequestCardProps {
  title: string;
  message: string;
  from: Person;
  accept(): Promise<unknown>;
  decline(): Promise<unknown>;
}

/** An invitation to a group, or a friend request. */
export function RequestCard({
  title,
  message,
  from,
  accept,
  decline,
}: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  const ownName = useOwnName();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </View>
        <View style={styles.menu}>
          <PersonMenu person={from} />
        </View>
      </View>
      {ownName.field}
      <View style={styles.answers}>
        <CommandButton
          label={t('groups.accept')}
          disabled={!ownName.isValid}
          command={() => ownName.save().then(accept)}
          style={styles.answer}
        />
        <CommandButton
          variant="secondary"
          label={t('groups.decline')}
          command={decline}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: 12, marginBottom: 4 },
  top: { flexDirection: 'row' },
  words: { flex: 1, gap: 2 },
  menu: { marginTop: -10, marginRight: -10 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  answer: { flexGrow: 1 },
});
