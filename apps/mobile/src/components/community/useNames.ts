import type { Person } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { useWorkspace } from '../client';

export interface Names {
  ofPerson(person: Pick<Person, 'displayName'>): string;
  /** "You", for the user's own notes and replies. */
  ofAuthor(person: Person): string;
  /** A group's name, or a friend's. */
  ofGroup(groupId: string): string;
}

export function useNames(): Names {
  const { t } = useTranslation();
  const { community, userId } = useWorkspace();
  const ofPerson: Names['ofPerson'] = ({ displayName }) => displayName || t('groups.someone');
  return {
    ofPerson,
    ofAuthor: (person) => (person.id === userId ? t('groups.you') : ofPerson(person)),
    ofGroup: (id) =>
      community.nameOf(id) || t(community.friendIn(id) ? 'groups.someone' : 'groups.share.aGroup'),
  };
}
