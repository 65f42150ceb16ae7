import { compareTimes, plainExcerpt, type Note } from '@notebook/model';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';

export interface DeletedItem {
  key: string;
  deletedAt: string;
  title: string;
  /** Absent for a label. */
  note?: Note;
  /** Worked out only for the rows in sight. */
  detail(): string;
  restore(): void;
  erase(): void;
}

/** For an observer: the notes and labels in Recently deleted, the latest first. */
export function useDeletedItems(): DeletedItem[] {
  const { t } = useTranslation();
  const { trash, tags, speakers, series } = useWorkspace();
  const notes = trash.notes.map((note): DeletedItem => ({
    key: `notes/${note.id}`,
    deletedAt: note.deletedAt!,
    title: note.title || plainExcerpt(note.body, 40) || t('common.untitled'),
    note,
    detail: () => t('sync.trash.daysLeft', { count: trash.daysLeft(note) }),
    restore: () => trash.restore(note.id),
    erase: () => trash.erase(note.id),
  }));
  const labels = [tags, speakers, series].flatMap(({ collection, trash }) =>
    trash.labels.map((label): DeletedItem => ({
      key: `${collection}/${label.id}`,
      deletedAt: label.deletedAt,
      title: label.name,
      detail: () =>
        [
          t(`sync.kinds.${collection}`),
          t('common.notes', { count: trash.noteCountOf(label.id) }),
          t('sync.trash.daysLeft', { count: trash.daysLeft(label) }),
        ].join(' · '),
      restore: () => trash.restore(label.id),
      erase: () => trash.erase(label.id),
    })),
  );
  return [...notes, ...labels].sort((a, b) => compareTimes(b.deletedAt, a.deletedAt));
}
