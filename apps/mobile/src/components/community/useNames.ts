import { markOfNamesake, type Person } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { useWorkspace } from '../client';

export interface Names {
  ofPerson(person: { id?: string; displayName: string }): string;
  /** "You", for the user's own notes and replies. */
  ofAuthor(person: Person): string;
  /** A group's name, or a friend's. */
  ofGroup(groupId: string): string;
}

export function useNames(): Names {
  const { t } = useTranslation();
  const { community, userId } = useWorkspace();
  const ofPerson: Names['ofPerson'] = ({ id, displayName }) => {
    const name = displayName || t('groups.someone');
    return id && community.namesakes.has(id) ? `${name} ${markOfNamesake(id)}` : name;
  };
  return {
    ofPerson,
    ofAuthor: (person) => (person.id === userId ? t('groups.you') : ofPerson(person)),
    ofGroup(id) {
      const friend = community.friendIn(id);
      return friend ? ofPerson(friend) : community.nameOf(id) || t('groups.share.aGroup');
    },
  };
}
