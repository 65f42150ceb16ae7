import type { ShareState } from '@notebook/client';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text, Touchable, touchTarget, useAnnouncedChange } from '@/ui';
import { useWorkspace } from './client';
import { useNames } from './community';
import { SuspendedShares } from './suspension';

const states: ShareState[] = ['shared', 'sharing', 'unsharing'];

interface NoteAudienceProps {
  noteId: string;
  onPress(): void;
}

/** Says who else can see a note, and what of that has yet to reach the server. A private note shows nothing. */
export const NoteAudience = observer(function NoteAudience({
  noteId,
  onPress,
}: NoteAudienceProps): ReactNode {
  const { t } = useTranslation();
  const { ofGroup } = useNames();
  const audience = [...useWorkspace().sharing.audienceOf(noteId)];
  const phrases = states.flatMap((wanted) => {
    const names = audience.flatMap(([groupId, state]) =>
      state === wanted ? ofGroup(groupId) : [],
    );
    return names.length > 0 ? t(`groups.share.${wanted}`, { names: names.join(', ') }) : [];
  });
  const isPrivate = audience.length === 0;
  const isPending = audience.some(([, state]) => state !== 'shared');
  const words = isPrivate ? t('groups.share.onlyYou') : phrases.join(' · ');
  useAnnouncedChange(words);
  return (
    <>
      {!isPrivate && (
        <Touchable onPress={onPress} style={styles.line}>
          <Icon icon={isPending ? Clock : Users} size={15} color="accent" />
          <Text aria-live="polite" variant="chip" color="accent" style={styles.words}>
            {words}
          </Text>
        </Touchable>
      )}
      <SuspendedShares noteId={noteId} />
    </>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: touchTarget,
    maxWidth: '100%',
    marginVertical: -6,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  words: { flexShrink: 1 },
});
