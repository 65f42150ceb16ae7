import type { GroupPreview } from '@notebook/model';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { Avatar, useNames } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, EmptyState, Loading, Text } from '@/ui';
import { describeProblem, useCommand } from '../useCommand';
import { useOwnName } from '../useOwnName';

function openGroup(id: string) {
  router.replace(`/groups/${id}`, { withAnchor: true });
}

/** Joining shows a person's name to strangers, so a link alone never does it. */
export function JoinOffer({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { communityCommands: commands } = useWorkspace();
  const names = useNames();
  const ownName = useOwnName();
  const { busy, problem, run } = useCommand();
  const [answer, setAnswer] = useState<{ group: GroupPreview } | { error: unknown } | null>(null);
  const lookUp = useCallback(() => {
    commands.preview(code).then(
      (group) => (group.joinedId ? openGroup(group.joinedId) : setAnswer({ group })),
      (error) => setAnswer({ error }),
    );
  }, [code, commands]);
  useEffect(lookUp, [lookUp]);

  if (answer === null) return <Loading />;
  if ('error' in answer) {
    const message = describeProblem(answer.error, t);
    return (
      <EmptyState icon={Users} title={t('groups.join.failed')} message={message}>
        <Button variant="secondary" label={t('common.tryAgain')} onPress={lookUp} />
      </EmptyState>
    );
  }

  async function join() {
    await ownName.save();
    openGroup((await commands.join(code)).id);
  }

  const { name, ownerName, memberCount } = answer.group;
  const leader = t('groups.join.ledBy', { name: names.ofPerson({ displayName: ownerName }) });
  return (
    <View style={styles.offer}>
      <View style={styles.group}>
        <Avatar group name={name} size={72} />
        <Text role="heading" variant="display" center>
          {name}
        </Text>
        <Text color="muted" center>
          {`${leader} · ${t('groups.memberCount', { count: memberCount })}`}
        </Text>
      </View>
      {ownName.field}
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        label={t('groups.join.submit')}
        disabled={!ownName.isValid}
        busy={busy}
        onPress={() => run(join)}
      />
      <Text variant="caption" color="muted" center>
        {t('groups.join.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  group: { alignItems: 'center', gap: 8, paddingVertical: 16 },
});
