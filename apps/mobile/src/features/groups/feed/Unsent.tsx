import { RefusedError, type GroupStore, type UnsentPost } from '@notebook/client';
import { plainExcerpt } from '@notebook/model';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { goTo } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section } from '@/ui';
import { RefusedCard } from '../talk/RefusedCard';
import { describeProblem } from '../useCommand';

/** What the user has written for this group and it cannot read. */
export const Unsent = observer(function Unsent({ group }: { group: GroupStore }): ReactNode {
  const { t } = useTranslation();
  const posts = useWorkspace().posting.unsentIn(group.id);
  const { refused } = group.queue;
  if (posts.length + refused.length === 0) return null;

  function describe(state: UnsentPost['state']) {
    if (state === 'draft') return t('study.post.draft');
    if (state === 'waiting') return t('study.waiting');
    return `${t('study.refused.title')} ${describeProblem(new RefusedError(state.status, state), t)}`;
  }

  return (
    <View style={{ gap: 12, paddingBottom: 8 }}>
      {posts.length > 0 && (
        <Section>
          {posts.map(({ note, state }) => (
            <Row
              key={note.id}
              icon={state === 'waiting' ? Clock : PenLine}
              label={note.title || plainExcerpt(note.body, 60) || t('common.untitled')}
              detail={describe(state)}
              onPress={() => goTo(`/notes/${note.id}`)}
            />
          ))}
        </Section>
      )}
      {refused.map((act) => (
        <RefusedCard key={act.id} group={group} act={act} />
      ))}
    </View>
  );
});
