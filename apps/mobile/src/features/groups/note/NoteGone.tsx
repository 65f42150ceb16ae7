import type { GroupStore, Thread } from '@notebook/client';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { NotLoaded, useNames } from '@/components/community';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Screen, ScreenContent, Section, Text } from '@/ui';

interface NoteGoneProps {
  group: GroupStore;
  thread: Thread;
}

/** A reply that was being written stays in sight, to be copied. */
export const NoteGone = observer(function NoteGone({ group, thread }: NoteGoneProps): ReactNode {
  const { t } = useTranslation();
  const name = useNames().ofGroup(group.id);
  // The feed leaves out blocked people's notes without saying which they are.
  const why = useWorkspace().community.overview?.blocked.length ? 'goneOrBlocked' : 'gone';
  // A link or a notification can be ahead of this device's feed.
  const [checked, setChecked] = useState<Thread | null>(null);
  const isOnline = useWorkspace().community.link.state === 'online';
  useEffect(
    () => void (isOnline && group.catchUp().then(() => setChecked(thread))),
    [group, thread, isOnline],
  );
  const parent = `/groups/${group.id}`;
  const back = (
    <Button label={t('groups.note.backTo', { name })} onPress={() => router.dismissTo(parent)} />
  );
  return (
    <Screen>
      <DetailHeader parent={parent} />
      <ScreenContent>
        {group.details.awaits ? (
          <EmptyState icon={EyeOff} title={t('suspension.group.row.other')}>
            {back}
          </EmptyState>
        ) : group.feed.isWhole && isOnline && checked === thread ? (
          <EmptyState
            icon={EyeOff}
            title={t(`groups.note.${why}Title`)}
            message={t(`groups.note.${why}`)}
          >
            {back}
          </EmptyState>
        ) : (
          <NotLoaded />
        )}
        {thread.drafts.length > 0 && (
          <Section title={t('groups.replies.unsent')}>
            {thread.drafts.map(([slot, { body }]) => (
              <Text key={slot} selectable style={{ padding: 16 }}>
                {body}
              </Text>
            ))}
          </Section>
        )}
      </ScreenContent>
    </Screen>
  );
});
